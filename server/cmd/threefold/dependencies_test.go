package main

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/config"
)

func TestAnIncompleteStoreConfigurationNamesItsVariables(t *testing.T) {
	for expectedText, settings := range map[string]config.Config{
		"MEDIA_DIRECTORY and S3_BUCKET": {},
		"exactly one":                   {MediaDirectory: t.TempDir(), S3Bucket: "media"},
		"requires S3_ENDPOINT":          {S3Bucket: "media"},
	} {
		_, err := buildStore(settings)

		assert.ErrorContains(t, err, expectedText)
	}
}

func TestThereIsNoDefaultModel(t *testing.T) {
	model, err := buildModel(config.Config{})

	require.NoError(t, err)
	assert.Nil(t, model)
}

func TestAModelNameWithoutAnEndpointIsRefused(t *testing.T) {
	_, err := buildModel(config.Config{AIModel: "small-model"})

	assert.ErrorContains(t, err, "AI_BASE_URL")
}
