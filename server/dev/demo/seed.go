// Package demo fills a development database with test logins and sample content.
package demo

import (
	"context"
	"errors"
	"fmt"

	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

// markerTable exists from the start of a seed until its end.
const markerTable = "unfinished_demo_seed"

// SeedDatabase adds the demo data to a migrated database that has no users, or in which an earlier call was
// interrupted. It calls the services of an App of its own, whose clock starts in the past.
func SeedDatabase(ctx context.Context, settings config.Config, dependencies app.Dependencies) (err error) {
	timeline := newTimeline(dependencies.Now())
	dependencies.Now = timeline.getTime
	application, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, application.Close()) }()

	db := application.DB.WithContext(ctx)
	var state struct{ HasUsers, WasInterrupted bool }
	err = db.Raw("SELECT EXISTS (SELECT FROM users) AS has_users, to_regclass(?) IS NOT NULL AS was_interrupted", markerTable).
		Scan(&state).Error
	if err != nil || (state.HasUsers && !state.WasInterrupted) {
		return err
	}
	if err := db.Exec("CREATE TABLE IF NOT EXISTS " + markerTable + " ()").Error; err != nil {
		return err
	}
	seeder := newSeeder(application.Services, timeline)
	if state.WasInterrupted {
		if err := seeder.deletePartialData(ctx); err != nil {
			return fmt.Errorf("delete the data of an interrupted seed: %w", err)
		}
	}
	if err := seeder.addData(ctx); err != nil {
		return fmt.Errorf("add demo data: %w", err)
	}
	return db.Exec("DROP TABLE " + markerTable).Error
}
