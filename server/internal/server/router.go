package server

import (
	"context"
	"net/http"
	"time"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
	"porchlight/internal/contract"
)

// router is the mux on which the generated code registers its handlers. No operation can be
// registered without the checks in HandleFunc.
type router struct {
	*http.ServeMux
	observer       *observer
	guard          *guard
	requestTimeout time.Duration
}

func (rt *router) mountOperations(handlers api.StrictServerInterface) {
	strictHandler := api.NewStrictHandlerWithOptions(handlers, nil, api.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  rt.writeDecodingError,
		ResponseErrorHandlerFunc: rt.writeError,
	})
	api.HandlerWithOptions(strictHandler, api.StdHTTPServerOptions{BaseRouter: rt, ErrorHandlerFunc: rt.writeDecodingError})

	rt.Handle("/", rt.observer.wrapHandler("unknown", func(w http.ResponseWriter, r *http.Request) {
		rt.writeError(w, r, apperror.ErrNotFound)
	}))
}

// HandleFunc registers an operation's handler behind its timeout, size limit, access check and validation.
// In that order, an anonymous caller cannot make the server read a member-only operation's body.
func (rt *router) HandleFunc(pattern string, handler func(http.ResponseWriter, *http.Request)) {
	operation := contract.GetOperations()[pattern]

	rt.Handle(pattern, rt.observer.wrapHandler(operation.ID, func(w http.ResponseWriter, r *http.Request) {
		defer rt.recoverPanic(w, r)
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")

		ctx, cancel := context.WithTimeout(r.Context(), selectTimeout(operation, rt.requestTimeout))
		defer cancel()
		checked, err := rt.checkRequest(w, r.WithContext(ctx), operation)
		if err != nil {
			rt.writeError(w, r, err)
			return
		}
		handler(w, checked)
	}))
}

func (rt *router) checkRequest(w http.ResponseWriter, r *http.Request, operation *contract.Operation) (*http.Request, error) {
	if err := limitBodySize(w, r, operation); err != nil {
		return nil, err
	}
	r, err := rt.guard.authorizeRequest(r, operation)
	if err != nil {
		return nil, err
	}
	if err := extendUploadDeadline(w, operation); err != nil {
		return nil, err
	}
	return r, operation.ValidateRequest(r)
}
