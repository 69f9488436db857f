package server

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"math"
	"net/http"
	"runtime/debug"
	"strconv"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

// statusClientClosedRequest keeps abandoned requests out of the 5xx counts. Nobody receives it.
const statusClientClosedRequest = 499

func (rt *router) writeError(w http.ResponseWriter, r *http.Request, err error) {
	if errors.Is(err, context.Canceled) && r.Context().Err() != nil {
		w.WriteHeader(statusClientClosedRequest)
		return
	}
	failure := apperror.Classify(err)
	if failure.Status >= http.StatusInternalServerError {
		rt.observer.logger.Error("request failed", "requestId", w.Header().Get(requestIDHeader), "error", err)
	}
	if failure.RetryAfter > 0 {
		w.Header().Set("Retry-After", strconv.Itoa(int(math.Ceil(failure.RetryAfter.Seconds()))))
	}
	w.Header().Set("Content-Type", "application/json")
	w.WriteHeader(failure.Status)
	_ = json.NewEncoder(w).Encode(failure.Body()) // A write fails only when the client has disconnected.
}

// writeDecodingError handles input that is valid by its schema but does not fit its Go type.
func (rt *router) writeDecodingError(w http.ResponseWriter, r *http.Request, _ error) {
	rt.writeError(w, r, apperror.New(http.StatusBadRequest, api.ErrorCodeInvalidInput, "request could not be decoded"))
}

func (rt *router) recoverPanic(w http.ResponseWriter, r *http.Request) {
	switch cause := recover(); cause {
	case nil:
	case http.ErrAbortHandler:
		panic(cause)
	default:
		rt.writeError(w, r, fmt.Errorf("panic: %v\n%s", cause, debug.Stack()))
	}
}
