version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - misspell
    - nilerr
    - rowserrcheck
    - unconvert
  exclusions:
    presets: [std-error-handling]
  settings:
    depguard:
      rules:
        release-code:
          files: ['**/internal/**', '**/cmd/**', '!**/internal/apitest/**', '!$test']
          deny:
            - pkg: threefold/server/dev
              desc: stand-ins and test logins stay out of the production binary
            - pkg: threefold/server/benchmark
              desc: benchmark accounts stay out of the production binary
            - pkg: threefold/server/internal/apitest
              desc: the test harness stays out of the production binary
        domain-and-infrastructure:
          files:
            - '**/internal/**'
            - '!**/internal/app/**'
            - '!**/internal/apitest/**'
            - '!**/internal/httpapi/**'
            - '!**/internal/realtime/**'
            - '!**/internal/jobs/**'
            - '!$test'
          deny:
            - { pkg: threefold/server/internal/app, desc: imports point away from the wiring }
            - { pkg: threefold/server/internal/httpapi, desc: imports point away from transports }
            - { pkg: threefold/server/internal/realtime, desc: imports point away from transports }
            - { pkg: threefold/server/internal/jobs, desc: imports point away from transports }
            - { pkg: github.com/gofiber/fiber, desc: only httpapi knows Fiber }
            - { pkg: github.com/hibiken/asynq, desc: only jobs knows asynq }
        socket-library:
          files: ['$all', '!**/internal/realtime/**']
          deny:
            - pkg: github.com/zishang520
              desc: the library is unmaintained, so only realtime imports it

formatters:
  enable: [gofmt]
