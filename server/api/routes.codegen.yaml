package: httpapi
output: ../internal/httpapi/routes.gen.go
generate:
  fiber-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  nullable-type: true
  name-normalizer: ToCamelCaseWithInitialisms
additional-imports:
  - package: threefold/server/api
    alias: .
