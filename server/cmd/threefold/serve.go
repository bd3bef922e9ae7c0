package main

import (
	"github.com/spf13/cobra"

	"threefold/server/internal/app"
	"threefold/server/internal/database"
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Apply pending migrations, then serve REST, Socket.IO and background jobs",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			if err := database.Migrate(command.Context(), application.DB); err != nil {
				return err
			}
			if err := startProfileServer(command.Context(), application.Config.PprofAddress); err != nil {
				return err
			}
			listeners, err := application.Listen()
			if err != nil {
				return err
			}
			application.Logger.Info("listening",
				"httpAddress", listeners.HTTP.Addr().String(), "socketAddress", listeners.Socket.Addr().String())
			return application.Serve(command.Context(), listeners)
		}),
	}
}

func newMigrateCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "migrate",
		Short: "Apply pending migrations",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			return database.Migrate(command.Context(), application.DB)
		}),
	}
}
