package main

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"threefold/server/internal/app"
)

func newUsersCommand() *cobra.Command {
	return newCommandGroup("users", "Suspend, reinstate and delete users",
		&cobra.Command{
			Use:   "suspend HANDLE_OR_ID",
			Short: "Sign a user out, refuse their sign-ins and hide them from everyone",
			Args:  cobra.ExactArgs(1),
			RunE: runWithApp(func(command *cobra.Command, args []string, application *app.App) error {
				err := application.Services.Moderation.SuspendUser(command.Context(), args[0])
				return printOnSuccess(command, err, "The user is suspended.")
			}),
		},
		&cobra.Command{
			Use:   "reinstate HANDLE_OR_ID",
			Short: "End a suspension",
			Args:  cobra.ExactArgs(1),
			RunE: runWithApp(func(command *cobra.Command, args []string, application *app.App) error {
				err := application.Services.Moderation.ReinstateUser(command.Context(), args[0])
				return printOnSuccess(command, err, "The user is visible again and can sign in.")
			}),
		},
		&cobra.Command{
			Use:   "delete ID",
			Short: "Delete an account and all of its data, as its owner can",
			Args:  cobra.ExactArgs(1),
			RunE:  runWithApp(deleteUser),
		},
	)
}

// deleteUser takes no handle, because a mistyped one could be another user's.
func deleteUser(command *cobra.Command, args []string, application *app.App) error {
	userID, err := uuid.Parse(args[0])
	if err != nil {
		return fmt.Errorf("parse ID=%q: %w", args[0], err)
	}
	err = application.Services.Deletion.DeleteAccount(command.Context(), userID)
	return printOnSuccess(command, err, "The account is deleted. A running server erases its data.")
}
