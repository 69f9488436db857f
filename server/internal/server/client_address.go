package server

import (
	"cmp"
	"fmt"
	"net"
	"net/http"
	"slices"

	"github.com/realclientip/realclientip-go"
)

// One subscriber usually controls a whole /64, so its addresses share a rate limit.
var ipv6SubscriberMask = net.CIDRMask(64, 128)

// clientAddressStrategy reads X-Forwarded-For only on a connection from one of TRUSTED_PROXIES.
type clientAddressStrategy struct {
	trustedRanges []net.IPNet
	forwarded     realclientip.Strategy
}

func newClientAddressStrategy(trustedProxies []string) (clientAddressStrategy, error) {
	trustedRanges, err := realclientip.AddressesAndRangesToIPNets(trustedProxies...)
	if err != nil {
		return clientAddressStrategy{}, fmt.Errorf("parse TRUSTED_PROXIES: %w", err)
	}
	forwarded, err := realclientip.NewRightmostTrustedRangeStrategy("X-Forwarded-For", trustedRanges)
	return clientAddressStrategy{trustedRanges: trustedRanges, forwarded: forwarded}, err
}

func (s clientAddressStrategy) getRateLimitKey(r *http.Request) string {
	address := net.ParseIP(s.getClientAddress(r))
	if address.To4() == nil {
		address = address.Mask(ipv6SubscriberMask)
	}
	return address.String()
}

func (s clientAddressStrategy) getClientAddress(r *http.Request) string {
	peer := realclientip.RemoteAddrStrategy{}.ClientIP(r.Header, r.RemoteAddr)
	isTrusted := slices.ContainsFunc(s.trustedRanges, func(trusted net.IPNet) bool {
		return trusted.Contains(net.ParseIP(peer))
	})
	if !isTrusted {
		return peer
	}
	return cmp.Or(s.forwarded.ClientIP(r.Header, r.RemoteAddr), peer)
}
