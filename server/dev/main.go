// Command dev runs the server on loopback with stand-ins, demo data and test logins.
package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"strings"
	"syscall"
	"time"

	"golang.org/x/sync/errgroup"

	"threefold/server/dev/demo"
	"threefold/server/dev/localenv"
	"threefold/server/dev/standin"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/database"
	"threefold/server/internal/redisclient"
	"threefold/server/internal/storage"
)

var (
	isEphemeral = flag.Bool("ephemeral", false, "use a new database, Redis prefix and media directory, and remove them on exit")
	shouldSeed  = flag.Bool("seed", true, "add demo data to an empty database")
)

func main() {
	flag.Parse()
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	variables := localenv.ReadVariables()
	if *isEphemeral {
		removeStorage, isolateErr := localenv.IsolateStorage(variables)
		if isolateErr != nil {
			return isolateErr
		}
		defer func() { err = errors.Join(err, removeStorage()) }()
	}
	settings, err := config.Parse(variables)
	if err != nil {
		return err
	}
	if err := localenv.CreateDatabase(ctx, settings.DatabaseURL); err != nil {
		return err
	}

	store, err := storage.NewDisk(settings.MediaDirectory)
	if err != nil {
		return err
	}
	control := &controlServer{address: variables["CONTROL_ADDRESS"], mailer: &standin.FakeMailer{Output: os.Stdout}}
	dependencies := app.Dependencies{
		Mailer: control.mailer,
		Store:  store,
		Model:  &control.model,
		Now:    time.Now,
		Logger: slog.New(slog.NewTextHandler(os.Stderr, &slog.HandlerOptions{Level: slog.LevelWarn})),
	}
	application, err := app.New(settings, dependencies)
	if err != nil {
		return err
	}
	defer application.Close()
	if err := prepareStorage(ctx, application); err != nil {
		return err
	}
	if *shouldSeed {
		if err := demo.SeedDatabase(ctx, settings, dependencies); err != nil {
			return err
		}
	}
	listeners, err := application.Listen()
	if err != nil {
		return err
	}
	fmt.Printf("API on http://%s, Socket.IO on ws://%s\n", listeners.HTTP.Addr(), listeners.Socket.Addr())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return control.serve(ctx, application) })
	group.Go(func() error { return application.Serve(ctx, listeners) })
	return group.Wait()
}

func prepareStorage(ctx context.Context, application *app.App) error {
	redisClient := redisclient.Unwrap(application.Redis)
	if err := redisClient.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot connect to Redis at %s; start it or set REDIS_URL: %w", redisClient.Options().Addr, err)
	}
	return database.Migrate(ctx, application.DB)
}
