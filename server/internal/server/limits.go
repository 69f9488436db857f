package server

import (
	"net/http"
	"time"

	"porchlight/internal/contract"
)

const (
	maxJSONBodyBytes = 256 << 10
	// A 10 MB file with room for its multipart framing.
	maxUploadBodyBytes = 10<<20 + 4<<10
	uploadReadTimeout  = 2 * time.Minute
)

// selectTimeout returns how long an operation may take. The transfer of a file depends on the client's network.
func selectTimeout(operation *contract.Operation, requestTimeout time.Duration) time.Duration {
	if operation.IsUpload || operation.IsDownload {
		return writeTimeout
	}
	return requestTimeout
}

func limitBodySize(w http.ResponseWriter, r *http.Request, operation *contract.Operation) error {
	var limit int64 = maxJSONBodyBytes
	if operation.IsUpload {
		limit = maxUploadBodyBytes
	}
	if r.ContentLength > limit {
		return &http.MaxBytesError{Limit: limit}
	}
	r.Body = http.MaxBytesReader(w, r.Body, limit)
	return nil
}

func extendUploadDeadline(w http.ResponseWriter, operation *contract.Operation) error {
	if !operation.IsUpload {
		return nil
	}
	return http.NewResponseController(w).SetReadDeadline(time.Now().Add(uploadReadTimeout))
}
