package main

import (
	"github.com/spf13/cobra"

	"threefold/server/internal/app"
)

func newAnnounceCommand() *cobra.Command {
	var title, body string
	command := &cobra.Command{
		Use:   "announce --title TITLE --body BODY",
		Short: "Send news to every user who has news notifications on",
		Args:  cobra.NoArgs,
		RunE: runWithApp(func(command *cobra.Command, _ []string, application *app.App) error {
			_, err := application.Services.Notifications.SendAnnouncement(command.Context(), title, body)
			return printOnSuccess(command, err, "The announcement is queued. A running server delivers it.")
		}),
	}
	command.Flags().StringVar(&title, "title", "", "the text of the notification")
	command.Flags().StringVar(&body, "body", "", "the plain text of the screen that it opens")
	return command
}
