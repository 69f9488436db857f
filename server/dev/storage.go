package main

import (
	"context"
	"errors"
	"net/url"
	"os"
	"path/filepath"

	"porchlight/dev/devdb"
)

type storageLocations struct {
	databaseURL  string
	blobStoreURL string
}

// prepareStorage creates the development database and its photo directory if they are missing.
func prepareStorage(ctx context.Context, suffix string, reset bool) (storageLocations, error) {
	cluster, err := devdb.Connect(ctx)
	if err != nil {
		return storageLocations{}, err
	}
	defer cluster.Close(ctx)

	databaseName := cluster.DatabaseName + suffix
	blobDirectory, err := filepath.Abs(filepath.Join(".data", databaseName))
	if err != nil {
		return storageLocations{}, err
	}
	if reset {
		if err := cluster.DropDatabase(ctx, databaseName); err != nil {
			return storageLocations{}, err
		}
		if err := os.RemoveAll(blobDirectory); err != nil {
			return storageLocations{}, err
		}
	}

	exists, err := cluster.HasDatabase(ctx, databaseName)
	if err == nil && !exists {
		err = cluster.CreateDatabase(ctx, databaseName, "template1")
	}
	blobStoreURL := url.URL{Scheme: "file", Path: filepath.ToSlash(blobDirectory)}
	locations := storageLocations{databaseURL: cluster.BuildURL(databaseName), blobStoreURL: blobStoreURL.String()}
	return locations, errors.Join(err, os.MkdirAll(blobDirectory, 0o700))
}
