// Package devdb creates databases for development and tests on an existing PostgreSQL server.
package devdb

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
)

const (
	defaultURL     = "postgres:///porchlight_dev"
	connectTimeout = 5 * time.Second
)

// Cluster is a connection to the maintenance database of the server at DATABASE_URL.
type Cluster struct {
	*pgx.Conn
	// DatabaseName is the database that DATABASE_URL names.
	DatabaseName string
	baseURL      url.URL
}

// Connect connects to the server at DATABASE_URL, or to the local server if that is not set.
func Connect(ctx context.Context) (*Cluster, error) {
	baseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), defaultURL))
	if err != nil || baseURL.Scheme == "" || len(baseURL.Path) < 2 {
		return nil, errors.New("DATABASE_URL must have the form postgres://user:password@host:5432/database")
	}
	cluster := &Cluster{DatabaseName: strings.TrimPrefix(baseURL.Path, "/"), baseURL: *baseURL}

	ctx, cancel := context.WithTimeout(ctx, connectTimeout)
	defer cancel()
	cluster.Conn, err = pgx.Connect(ctx, cluster.BuildURL("postgres"))
	if err != nil {
		return nil, fmt.Errorf(
			"cannot connect to PostgreSQL at %s: start it, or set DATABASE_URL=postgres://user:password@host:5432/porchlight_dev (%s)",
			baseURL.Redacted(), strings.Join(strings.Fields(err.Error()), " "))
	}
	return cluster, nil
}

// BuildURL returns the URL of a database on this server.
func (c *Cluster) BuildURL(databaseName string) string {
	databaseURL := c.baseURL
	databaseURL.Path = "/" + databaseName
	return databaseURL.String()
}

// HasDatabase reports whether the database exists.
func (c *Cluster) HasDatabase(ctx context.Context, name string) (bool, error) {
	var exists bool
	err := c.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	return exists, err
}

// CreateDatabase creates a database as a copy of the template. "template1" is PostgreSQL's empty one.
func (c *Cluster) CreateDatabase(ctx context.Context, name, template string) error {
	_, err := c.Exec(ctx, "CREATE DATABASE "+quoteIdentifier(name)+" TEMPLATE "+quoteIdentifier(template))
	return err
}

// RenameDatabase renames a database that has no connections.
func (c *Cluster) RenameDatabase(ctx context.Context, name, newName string) error {
	_, err := c.Exec(ctx, "ALTER DATABASE "+quoteIdentifier(name)+" RENAME TO "+quoteIdentifier(newName))
	return err
}

// DropDatabase drops the database if it exists. It waits a few seconds for connections to close.
func (c *Cluster) DropDatabase(ctx context.Context, name string) error {
	_, err := c.Exec(ctx, "DROP DATABASE IF EXISTS "+quoteIdentifier(name))
	return err
}

func quoteIdentifier(name string) string {
	return pgx.Identifier{name}.Sanitize()
}
