// Package contract validates requests and socket payloads against the OpenAPI file.
package contract

import (
	"errors"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"threefold/server/api"
	"threefold/server/internal/problem"
)

// By default a validation error prints the whole value, which holds user text.
var validationOptions = []openapi3.SchemaValidationOption{openapi3.DisableSchemaErrorDetails()}

// LoadDocument returns the parsed OpenAPI file.
var LoadDocument = sync.OnceValue(func() *openapi3.T {
	openapi3.DefineStringFormatValidator("uuid", openapi3.NewCallbackValidator(uuid.Validate))
	return lo.Must(openapi3.NewLoader().LoadFromData(api.Specification))
})

// ListRoutes returns every operation of the contract.
func ListRoutes() []*routers.Route {
	document := LoadDocument()
	var routes []*routers.Route
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes = append(routes, &routers.Route{
				Spec: document, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			})
		}
	}
	return routes
}

// IsPublic reports whether route needs no access token.
func IsPublic(route *routers.Route) bool {
	return route.Operation.Security != nil && len(*route.Operation.Security) == 0
}

// IsProfileOptional reports whether a user may call route before profile setup.
func IsProfileOptional(route *routers.Route) bool {
	return route.Operation.Extensions["x-profile-optional"] == true
}

// HasJSONBody reports whether route takes a JSON request body.
func HasJSONBody(route *routers.Route) bool {
	body := route.Operation.RequestBody
	return body != nil && body.Value.Content["application/json"] != nil
}

// ValidateRequest checks the parameters and the JSON body of a request. A multipart body is left to
// its handler, because the validator would copy the file.
func ValidateRequest(route *routers.Route, request *http.Request, pathParameters map[string]string) error {
	hasJSONBody := HasJSONBody(route)
	if !hasJSONBody {
		request.Body = http.NoBody
	}
	err := openapi3filter.ValidateRequest(request.Context(), &openapi3filter.RequestValidationInput{
		Request:    request,
		PathParams: pathParameters,
		Route:      route,
		Options: &openapi3filter.Options{
			AuthenticationFunc:      openapi3filter.NoopAuthenticationFunc,
			ExcludeRequestBody:      !hasJSONBody,
			SchemaValidationOptions: validationOptions,
			SkipSettingDefaults:     true,
		},
	})
	return convertToProblem(err)
}

// ValidatePayload checks a decoded JSON value against the schema with the given name.
func ValidatePayload(schemaName string, payload any) error {
	schema := LoadDocument().Components.Schemas[schemaName].Value
	return convertToProblem(schema.VisitJSON(payload, validationOptions...))
}

func convertToProblem(err error) error {
	if err == nil {
		return nil
	}
	field, reason := "body", "must be a JSON object with Content-Type application/json"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field, reason = requestError.Parameter.Name, "is missing or malformed"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		reason = schemaError.Reason
		if pointer := schemaError.JSONPointer(); len(pointer) > 0 {
			field = strings.Join(pointer, ".")
		}
	}
	return problem.NewInvalidInput(field, "%s", reason)
}
