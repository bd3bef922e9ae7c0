package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/internal/contract"
)

var loadRouter = sync.OnceValue(func() routers.Router {
	return lo.Must(gorillamux.NewRouter(contract.LoadDocument()))
})

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires status 200 and returns the decoded body.
func Decode[Body any](response *Response) Body {
	response.t.Helper()
	response.RequireStatus(http.StatusOK)
	var body Body
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r *Response) RequireStatus(expectedStatus int) {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %.500s", r.Body)
}

// RequireProblem fails the test unless the response is the expected refusal, which it returns.
func (r *Response) RequireProblem(expectedStatus int, expectedCode api.ProblemCode) api.Problem {
	r.t.Helper()
	r.RequireStatus(expectedStatus)
	var refusal api.Problem
	require.NoError(r.t, json.Unmarshal(r.Body, &refusal))
	require.Equal(r.t, expectedCode, refusal.Code, refusal.Detail)
	return refusal
}

// RequireInvalidField fails the test unless the response is a 400 that names expectedField.
func (r *Response) RequireInvalidField(expectedField string) api.Problem {
	r.t.Helper()
	refusal := r.RequireProblem(http.StatusBadRequest, api.ProblemCodeInvalidInput)
	require.Equal(r.t, expectedField, lo.FromPtr(refusal.Field), refusal.Detail)
	return refusal
}

// requireContract validates the response to a request for one of the contract's operations.
func (r *Response) requireContract(request *http.Request) {
	route, pathParameters, err := loadRouter().FindRoute(request)
	if err != nil {
		return
	}
	err = openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   !strings.Contains(r.Header.Get("Content-Type"), "json"),
		},
	})
	require.NoError(r.t, err, "%s %s answered %d", request.Method, route.Path, r.Status)
}
