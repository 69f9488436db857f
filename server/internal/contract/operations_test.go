package contract_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"porchlight/internal/contract"
)

// Go decodes keys without regard to case, so an undeclared key could overwrite a validated one.
func TestRequestBodyForbidsAdditionalProperties(t *testing.T) {
	for _, operation := range contract.GetOperations() {
		if operation.BodySchema == nil {
			continue
		}
		t.Run(operation.ID, func(t *testing.T) {
			assert.Equal(t, new(false), operation.BodySchema.AdditionalProperties.Has)
		})
	}
}

func TestDocumentIsValidOpenAPI(t *testing.T) {
	document := contract.GetOperations()["GET /healthz"].Spec

	assert.NoError(t, document.Validate(t.Context()))
}
