/** A `jest.fn` with the signature of an interface method, whatever `implementation` declares. */
export function createMock<Method extends (...args: never[]) => unknown>(implementation: Method) {
  return jest.fn(implementation) as unknown as jest.Mock<ReturnType<Method>, Parameters<Method>>;
}
