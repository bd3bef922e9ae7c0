package demo

import (
	"context"
	"time"

	"threefold/server/internal/app"
)

// Seed creates the demo accounts that do not exist yet.
func Seed(ctx context.Context, application *app.App) error {
	seeder := newSeeder(application.Services, newTimeline(time.Now()))
	seeder.scheduleAccounts()
	return seeder.timeline.runSteps(ctx)
}
