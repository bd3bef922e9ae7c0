package httpapi

import (
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/gofiber/fiber/v2"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
)

// fillSlots returns a server on which slotCount requests for path hang until the test ends.
func fillSlots(t *testing.T, path string, slotCount int) *fiber.App {
	var arrivals sync.WaitGroup
	server := fiber.New(fiber.Config{ErrorHandler: sendProblem})
	server.Use(newConcurrencyLimiter(), func(c *fiber.Ctx) error {
		if c.QueryBool("hang") {
			arrivals.Done()
			<-t.Context().Done()
		}
		return nil
	})
	arrivals.Add(slotCount)
	for range slotCount {
		go getStatus(server, path+"?hang=true")
	}
	arrivals.Wait()
	return server
}

func getStatus(server *fiber.App, path string) int {
	response, err := server.Test(httptest.NewRequest(http.MethodGet, path, nil), -1)
	lo.Must0(err)
	defer response.Body.Close()
	return response.StatusCode
}

func TestARequestPastTheConcurrencyLimitIsRefused(t *testing.T) {
	assert.Equal(t, http.StatusServiceUnavailable, getStatus(fillSlots(t, "/feed", defaultSlotCount), "/me/entries"))
}

func TestRequestsToAHangingServiceLeaveTheJournalItsSlots(t *testing.T) {
	for _, path := range []string{"/media/1", "/MEDIA", "/auth/code", "/delete-account", "/ai/suggest"} {
		assert.Equal(t, http.StatusOK, getStatus(fillSlots(t, path, isolatedSlotCount), "/me/entries"), path)
	}
}
