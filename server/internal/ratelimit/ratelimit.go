// Package ratelimit limits calls by key, in the memory of one replica.
package ratelimit

import (
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"github.com/samber/lo"
	"golang.org/x/time/rate"

	"porchlight/internal/api"
	"porchlight/internal/apperror"
)

const maxKeyCount = 20_000

// Limiter keeps a token bucket for each recently used key.
type Limiter[Key comparable] struct {
	callsPerMinute int
	buckets        *lru.Cache[Key, *rate.Limiter]
}

// New returns a limiter that allows each key callsPerMinute calls a minute, in bursts of up to as many.
func New[Key comparable](callsPerMinute int) *Limiter[Key] {
	return &Limiter[Key]{callsPerMinute: callsPerMinute, buckets: lo.Must(lru.New[Key, *rate.Limiter](maxKeyCount))}
}

// TakeToken counts one call, and returns a rate_limited error if the key has exceeded its limit.
func (l *Limiter[Key]) TakeToken(key Key) error {
	refillInterval := time.Minute / time.Duration(l.callsPerMinute)
	bucket, found := l.buckets.Get(key)
	if !found {
		bucket = rate.NewLimiter(rate.Every(refillInterval), l.callsPerMinute)
		if concurrent, found, _ := l.buckets.PeekOrAdd(key, bucket); found {
			bucket = concurrent
		}
	}
	if !bucket.Allow() {
		return apperror.NewRateLimited(api.ErrorCodeRateLimited, "too many requests", refillInterval)
	}
	return nil
}
