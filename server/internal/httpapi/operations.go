package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"evenkeep/server/api"
)

var ginPathReplacer = strings.NewReplacer("{", ":", "}", "")

type routeKey struct {
	method string
	path   string
}

// operationIndex finds the contract's declaration of the route that Gin matched.
type operationIndex map[routeKey]*openapi3.Operation

func indexOperations() (operationIndex, error) {
	document, err := api.LoadDocument()
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	operations := operationIndex{}
	for path, pathItem := range document.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			operations[routeKey{method, ginPathReplacer.Replace(path)}] = operation
		}
	}
	return operations, nil
}

func (o operationIndex) getOperation(c *gin.Context) *openapi3.Operation {
	return o[routeKey{c.Request.Method, c.FullPath()}]
}
