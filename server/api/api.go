// Package api holds the OpenAPI contract and the types generated from it.
package api

import _ "embed"

//go:generate go tool oapi-codegen -config models.codegen.yaml openapi.yaml
//go:generate go tool oapi-codegen -config routes.codegen.yaml openapi.yaml

// Specification is the content of openapi.yaml.
//
//go:embed openapi.yaml
var Specification []byte
