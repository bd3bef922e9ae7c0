package httpapi

import (
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/routers"

	"threefold/server/internal/ratelimit"
)

// Each limit counts one operation for one user or, for a public operation, one IP address.
var (
	defaultWriteLimit = ratelimit.Rule{MaxCount: 120, Window: time.Minute}

	limitsByOperationID = map[string]ratelimit.Rule{
		// Many phones can share one IP address.
		"verifyCode":    {MaxCount: 600, Window: time.Minute},
		"refreshTokens": {MaxCount: 6000, Window: time.Minute},
		// A phone that was offline for months sends all of its drafts at once.
		"saveEntry":   {MaxCount: 600, Window: time.Minute},
		"uploadMedia": {MaxCount: 600, Window: time.Minute},

		"createCommunity": {MaxCount: 20, Window: time.Hour},
		"createReport":    {MaxCount: 60, Window: time.Hour},
		"exportJournal":   {MaxCount: 10, Window: time.Hour},
	}
)

func findRateLimit(route *routers.Route) (rule ratelimit.Rule, isLimited bool) {
	if rule, ok := limitsByOperationID[route.Operation.OperationID]; ok {
		return rule, true
	}
	return defaultWriteLimit, route.Method != http.MethodGet
}
