package: api
output: api.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # Keeps the schemas that no operation references, such as PushData.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
  type-mapping:
    string:
      formats:
        date: { type: civil.Date, import: cloud.google.com/go/civil }
additional-imports:
  - package: cloud.google.com/go/civil
