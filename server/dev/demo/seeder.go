package demo

import (
	"context"
	"math/rand/v2"

	"github.com/google/uuid"

	"threefold/server/api"
	"threefold/server/internal/httpapi"
	"threefold/server/internal/model"
	"threefold/server/internal/notification"
)

// seeder schedules service calls on its timeline. The steps fill the maps as they run.
type seeder struct {
	services *httpapi.Handlers
	timeline *timeline
	// random has a fixed seed, so that screenshots of two runs are comparable.
	random      *rand.Rand
	userIDs     map[*account]uuid.UUID
	communities map[*community]api.Community
}

func newSeeder(services *httpapi.Handlers, timeline *timeline) *seeder {
	return &seeder{
		services:    services,
		timeline:    timeline,
		random:      rand.New(rand.NewPCG(3, 3)),
		userIDs:     map[*account]uuid.UUID{},
		communities: map[*community]api.Community{},
	}
}

func (s *seeder) addData(ctx context.Context) error {
	s.scheduleAccounts()
	s.scheduleFollows()
	s.scheduleCommunities()
	s.scheduleEntries()
	s.scheduleChats()
	s.scheduleNotifications()
	return s.timeline.runSteps(ctx)
}

// deletePartialData leaves other accounts, created meanwhile under -seed=false, in place.
func (s *seeder) deletePartialData(ctx context.Context) error {
	for _, account := range accounts {
		userID, err := s.findOrCreateUser(ctx, account)
		if err != nil {
			return err
		}
		if err := s.services.Deletion.DeleteAccount(ctx, userID); err != nil {
			return err
		}
	}
	// The job would deliver the earlier announcement to the new accounts too.
	return s.services.DB.WithContext(ctx).Delete(&model.PendingJob{}, "kind = ?", notification.JobDeliverAnnouncement).Error
}

// rollChance returns true with the given probability.
func (s *seeder) rollChance(probability float64) bool {
	return s.random.Float64() < probability
}
