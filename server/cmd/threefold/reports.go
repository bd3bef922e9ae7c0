package main

import (
	"fmt"

	"github.com/google/uuid"
	"github.com/spf13/cobra"

	"threefold/server/internal/app"
)

func newReportsCommand() *cobra.Command {
	return newCommandGroup("reports", "Review and resolve users' reports",
		&cobra.Command{
			Use:   "list",
			Short: "List open reports, oldest first",
			Args:  cobra.NoArgs,
			RunE:  runWithApp(listReports),
		},
		newShowReportCommand(),
		newReportCommand("resolve", "Close a report and leave its target as it is",
			func(command *cobra.Command, reportID uuid.UUID, application *app.App) error {
				err := application.Services.Moderation.ResolveReport(command.Context(), reportID)
				return printOnSuccess(command, err, "The report is resolved.")
			}),
		newReportCommand("remove", "Make the entry private, delete the comment, message or community, or clear the profile",
			func(command *cobra.Command, reportID uuid.UUID, application *app.App) error {
				err := application.Services.Moderation.RemoveTarget(command.Context(), reportID)
				return printOnSuccess(command, err, "The content is removed and its reports are resolved.")
			}),
	)
}

func newReportCommand(name, description string, run func(*cobra.Command, uuid.UUID, *app.App) error) *cobra.Command {
	return &cobra.Command{
		Use:   name + " REPORT_ID",
		Short: description,
		Args:  cobra.ExactArgs(1),
		RunE: runWithApp(func(command *cobra.Command, args []string, application *app.App) error {
			reportID, err := uuid.Parse(args[0])
			if err != nil {
				return fmt.Errorf("parse REPORT_ID=%q: %w", args[0], err)
			}
			return run(command, reportID, application)
		}),
	}
}

func listReports(command *cobra.Command, _ []string, application *app.App) error {
	summaries, err := application.Services.Moderation.ListReports(command.Context())
	if err != nil {
		return err
	}
	return printSummaries(command.OutOrStdout(), summaries)
}

func newShowReportCommand() *cobra.Command {
	var outputDirectory string
	command := newReportCommand("show", "Print a report with its target as it was when it was reported",
		func(command *cobra.Command, reportID uuid.UUID, application *app.App) error {
			report, err := application.Services.Moderation.GetReport(command.Context(), reportID)
			if err != nil {
				return err
			}
			printReport(command.OutOrStdout(), report)
			if outputDirectory == "" {
				return nil
			}
			for _, row := range report.Media {
				path, err := saveMedia(command.Context(), application.Services.Media, row, outputDirectory)
				if err != nil {
					return fmt.Errorf("save media id=%s: %w", row.ID, err)
				}
				command.Println("Saved:   ", path)
			}
			return nil
		})
	command.Flags().StringVar(&outputDirectory, "output-directory", "", "write the reported photos and videos here, decrypted")
	return command
}
