package main

import (
	"errors"
	"io"
	"log/slog"
	"slices"
	"time"

	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/mail"
	"threefold/server/internal/storage"
	"threefold/server/internal/suggestion"
)

func buildDependencies(settings config.Config, logOutput io.Writer) (app.Dependencies, error) {
	mailer, mailerError := mail.NewSMTPMailer(settings.SMTPURL, settings.MailFrom)
	store, storeError := buildStore(settings)
	model, modelError := buildModel(settings)
	return app.Dependencies{
		Mailer: mailer,
		Store:  store,
		Model:  model,
		Now:    time.Now,
		Logger: slog.New(slog.NewJSONHandler(logOutput, nil)),
	}, errors.Join(mailerError, storeError, modelError)
}

func buildStore(settings config.Config) (storage.Store, error) {
	switch {
	case (settings.MediaDirectory == "") == (settings.S3Bucket == ""):
		return nil, errors.New("exactly one of MEDIA_DIRECTORY and S3_BUCKET must be set")
	case settings.MediaDirectory != "":
		return storage.NewDisk(settings.MediaDirectory)
	case slices.Contains([]string{settings.S3Endpoint, settings.S3AccessKeyID, settings.S3SecretAccessKey}, ""):
		return nil, errors.New("S3_BUCKET requires S3_ENDPOINT, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY")
	}
	return storage.NewS3(storage.S3Config{
		Endpoint:        settings.S3Endpoint,
		Region:          settings.S3Region,
		Bucket:          settings.S3Bucket,
		AccessKeyID:     settings.S3AccessKeyID,
		SecretAccessKey: settings.S3SecretAccessKey,
	}), nil
}

// buildModel has no default host, so that notes go only where the operator sends them.
func buildModel(settings config.Config) (model suggestion.Model, err error) {
	if (settings.AIBaseURL == "") != (settings.AIModel == "") {
		return nil, errors.New("AI_BASE_URL and AI_MODEL must be set together")
	}
	if settings.AIBaseURL != "" {
		model = suggestion.NewOpenAIModel(settings.AIBaseURL, settings.AIModel, settings.AIAPIKey)
	}
	return model, nil
}
