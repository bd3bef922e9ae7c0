import { createLogger, type Logger } from 'vite';

const DISCONNECTION_CODES = ['ECONNRESET', 'EPIPE'];

/** Omits the stack trace that Vite's proxy prints whenever a page closes with its socket open. */
export function createPreviewLogger(): Logger {
  const logger = createLogger(undefined, { allowClearScreen: false });
  const logError = logger.error;
  logger.error = (message, options) => {
    const { code = '' } = (options?.error ?? {}) as { code?: string };
    if (!(message.includes('ws proxy') && DISCONNECTION_CODES.includes(code))) {
      logError(message, options);
    }
  };
  return logger;
}
