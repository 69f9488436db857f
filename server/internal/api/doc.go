// Package api holds the models and the server interface generated from openapi.yaml.
package api
