package: api
output: internal/api/api.gen.go
generate:
  models: true
  std-http-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Keeps the socket event schemas, which no operation refers to.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date: { type: calendar.Date }
additional-imports:
  - package: porchlight/internal/calendar
