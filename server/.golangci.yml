version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - depguard
    - errorlint
    - gocritic
    - misspell
    - nilerr
    - noctx
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    depguard:
      rules:
        production:
          files: ['$all', '!$test', '!**/server/dev/**', '!**/internal/apitest/**']
          deny:
            - { pkg: evenkeep/server/dev, desc: only the dev entry and tests may use stand-ins }
            - { pkg: evenkeep/server/internal/apitest, desc: the test harness is for tests }
            - { pkg: github.com/alicebob/miniredis, desc: production uses a Redis server }
        services:
          files: ['**/internal/**', '!$test', '!**/internal/app/**', '!**/internal/apitest/**', '!**/internal/httpapi/**']
          deny:
            - { pkg: evenkeep/server/internal/httpapi, desc: handlers import services and not the reverse }
            - { pkg: github.com/gin-gonic/gin, desc: only httpapi knows the router }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [evenkeep/server]
