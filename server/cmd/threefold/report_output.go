package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"text/tabwriter"
	"time"

	"threefold/server/internal/media"
	"threefold/server/internal/mediafile"
	"threefold/server/internal/model"
	"threefold/server/internal/moderation"
)

func printSummaries(output io.Writer, summaries []moderation.Summary) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', 0)
	fmt.Fprintln(table, "ID\tREPORTED\tTARGET\tREASON\tAUTHOR\tREPORTER")
	for _, summary := range summaries {
		fmt.Fprintf(table, "%s\t%s\t%s\t%s\t%s\t%s\n", summary.ID, summary.CreatedAt.UTC().Format(time.RFC3339),
			summary.TargetType, summary.Reason, summary.AuthorHandle, summary.ReporterHandle)
	}
	return table.Flush()
}

// printReport quotes user text with %q, which escapes control characters, line breaks and
// bidirectional overrides, so that the text can neither drive the terminal nor forge a line.
func printReport(output io.Writer, report moderation.Report) {
	fmt.Fprintf(output, "Reporter: %s\n", report.ReporterHandle)
	fmt.Fprintf(output, "Reason:   %s\n", report.Reason)
	fmt.Fprintf(output, "Details:  %q\n", report.Details)
	fmt.Fprintf(output, "Target:   %s\n", report.TargetType)
	fmt.Fprintf(output, "Author:   %s %s\n", report.AuthorHandle, report.AuthorID)
	for _, text := range report.Texts {
		fmt.Fprintf(output, "Text:     %q\n", text)
	}
	fmt.Fprintf(output, "Media:    %d\n", len(report.Media))
}

func saveMedia(ctx context.Context, mediaService *media.Service, row model.Media, outputDirectory string) (path string, err error) {
	// The report, not the target's present audience, is what lets the operator see it.
	storedFile, err := mediaService.GetVisibleFile(ctx, row.OwnerID, row.ID, false)
	if err != nil {
		return "", err
	}
	content, err := mediaService.OpenFile(ctx, storedFile)
	if err != nil {
		return "", err
	}
	if err := os.MkdirAll(outputDirectory, 0o700); err != nil {
		return "", err
	}
	path = filepath.Join(outputDirectory, row.ID.String()+mediafile.ExtensionsByContentType[row.ContentType])
	file, err := os.OpenFile(path, os.O_WRONLY|os.O_CREATE|os.O_TRUNC, 0o600)
	if err != nil {
		return "", err
	}
	_, err = io.Copy(file, content)
	return path, errors.Join(err, file.Close())
}
