version: '2'
run:
  allow-parallel-runners: true
  build-tags: [faults]
linters:
  default: standard
  enable: [bodyclose, copyloopvar, depguard, errorlint, nilerr, unconvert, usestdlibvars]
  settings:
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!**/internal/servertest/**', '!$test']
          deny:
            - { pkg: porchlight/dev, desc: production code must build without dev/ }
            - { pkg: porchlight/internal/servertest, desc: production code must not depend on test support }
  exclusions:
    generated: lax
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [porchlight]
