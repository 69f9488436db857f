#!/bin/sh
# Simulates a full disk without privileges: a write stores the first 4 KB of a file, then fails.
ulimit -f 8
exec "$PORCHLIGHT_BINARY" "$@"
