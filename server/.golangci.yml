version: '2'

linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - intrange
    - lll
    - modernize
    - nolintlint
    - revive
    - unconvert
    - usestdlibvars
  exclusions:
    presets:
      - std-error-handling
  settings:
    lll:
      line-length: 140
    depguard:
      rules:
        production:
          files: ['**/server/cmd/**', '**/server/internal/**', '!$test']
          deny:
            - pkg: cutaway/server/dev
              desc: the production binary links no stand-in and no test login
        transport:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/bootstrap/**'
            - '!**/server/internal/httpapi/**'
            - '!$test'
          deny:
            - pkg: cutaway/server/api
              desc: only httpapi knows the wire format
            - pkg: github.com/gin-gonic
              desc: only httpapi handles HTTP
            - pkg: cutaway/server/internal/bootstrap
              desc: bootstrap is the top layer
            - pkg: cutaway/server/internal/httpapi
              desc: only bootstrap starts the API
            - pkg: cutaway/server/internal/worker
              desc: only bootstrap starts the worker
        # Every package under internal that is not listed here is part of the conversion pipeline.
        conversion:
          files:
            - '**/server/internal/**'
            - '!**/server/internal/{bootstrap,httpapi,worker}/**'
            - '!**/server/internal/{account,credit,job,model,payment}/**'
            - '!**/server/internal/{database,mailer,queue,ratelimit}/**'
            - '!$test'
          deny:
            - { pkg: net/http, desc: &offline a conversion uses no network and no server state }
            - { pkg: database/sql, desc: *offline }
            - { pkg: github.com/hibiken/asynq, desc: *offline }
            - { pkg: github.com/jackc, desc: *offline }
            - { pkg: github.com/redis, desc: *offline }
            - { pkg: cutaway/server/internal/account$, desc: *offline }
            - { pkg: cutaway/server/internal/config$, desc: *offline }
            - { pkg: cutaway/server/internal/credit$, desc: *offline }
            - { pkg: cutaway/server/internal/database$, desc: *offline }
            - { pkg: cutaway/server/internal/filestore$, desc: *offline }
            - { pkg: cutaway/server/internal/job$, desc: *offline }
            - { pkg: cutaway/server/internal/mailer$, desc: *offline }
            - { pkg: cutaway/server/internal/model$, desc: *offline }
            - { pkg: cutaway/server/internal/payment$, desc: *offline }
            - { pkg: cutaway/server/internal/queue$, desc: *offline }
            - { pkg: cutaway/server/internal/ratelimit$, desc: *offline }
        importers:
          files: ['**/server/internal/{importer,cadpkg}/**', '!$test']
          deny:
            - pkg: cutaway/server/internal/convert
              desc: convert calls the importers and writers, never the reverse
        documents:
          files: ['**/server/internal/{scene,drawing}/**', '!$test']
          deny:
            - { pkg: cutaway/server/internal/convert, desc: &neutral the neutral documents know no file format }
            - { pkg: cutaway/server/internal/importer, desc: *neutral }
            - { pkg: cutaway/server/internal/cadpkg, desc: *neutral }

formatters:
  enable:
    - goimports
  settings:
    goimports:
      local-prefixes: [cutaway/server]

issues:
  max-issues-per-linter: 0
  max-same-issues: 0

run:
  allow-parallel-runners: true
