// Command threefold is the production server and its operator commands.
package main

import (
	"context"
	"errors"
	"os"
	"os/signal"
	"syscall"

	"github.com/caarlos0/env/v11"
	"github.com/spf13/cobra"

	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := newRootCommand().ExecuteContext(ctx)
	stop()
	if err != nil {
		os.Exit(1)
	}
}

func newRootCommand() *cobra.Command {
	root := &cobra.Command{
		Use:          "threefold",
		Short:        "The Threefold server, configured by environment variables",
		SilenceUsage: true,
	}
	root.AddCommand(newServeCommand(), newMigrateCommand())
	root.AddCommand(newOperatorCommands()...)
	// cobra's Print methods default to standard error.
	root.SetOut(os.Stdout)
	return root
}

// runWithApp adapts a command that needs the application, built from the environment.
func runWithApp(run func(command *cobra.Command, args []string, application *app.App) error) func(*cobra.Command, []string) error {
	return func(command *cobra.Command, args []string) error {
		settings, err := config.Parse(env.ToMap(os.Environ()))
		if err != nil {
			return err
		}
		dependencies, err := buildDependencies(settings, command.ErrOrStderr())
		if err != nil {
			return err
		}
		application, err := app.New(settings, dependencies)
		if err != nil {
			return err
		}
		return errors.Join(run(command, args, application), application.Close())
	}
}
