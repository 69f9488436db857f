package apperror_test

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"testing"

	"github.com/jackc/pgx/v5/pgconn"
	"github.com/stretchr/testify/assert"

	"porchlight/internal/apperror"
)

func TestDatabaseOutageIsReportedAsTemporary(t *testing.T) {
	causes := map[string]error{
		"server shutdown":          &pgconn.PgError{Code: "57P01"},
		"idle transaction timeout": &pgconn.PgError{Code: "25P03"},
		"closed connection":        pgconn.ErrConnClosed,
		"truncated reply":          io.ErrUnexpectedEOF,
		"request timeout":          context.DeadlineExceeded,
	}

	for name, cause := range causes {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, http.StatusServiceUnavailable, apperror.Classify(fmt.Errorf("run a query: %w", cause)).Status)
		})
	}
}
