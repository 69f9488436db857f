package ratelimit

import (
	"testing"

	"github.com/stretchr/testify/require"
)

func TestActiveKeyStaysLimitedWhileOthersFillTheCache(t *testing.T) {
	const activeKey = -1
	limiter := New[int](1)
	require.NoError(t, limiter.TakeToken(activeKey))

	for otherKey := range maxKeyCount + 1 {
		require.NoError(t, limiter.TakeToken(otherKey))
		require.Error(t, limiter.TakeToken(activeKey))
	}
}
