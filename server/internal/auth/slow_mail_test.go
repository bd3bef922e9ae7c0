package auth_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/model"
)

// slowMailer fails only once the request's context has ended.
type slowMailer struct {
	endRequest context.CancelFunc
}

func (m slowMailer) SendSignInCode(ctx context.Context, _, _ string) error {
	m.endRequest()
	return ctx.Err()
}

func TestACodeWhoseMailOutlastsTheRequestIsDeleted(t *testing.T) {
	t.Parallel()
	ctx, endRequest := context.WithCancel(t.Context())
	server := apitest.NewServer(t, func(_ *config.Config, dependencies *app.Dependencies) { dependencies.Mailer = slowMailer{endRequest} })

	require.Error(t, server.Services.Auth.RequestCode(ctx, email, "192.0.2.1"))

	var codeCount int64
	require.NoError(t, server.DB.Model(&model.SignInCode{}).Count(&codeCount).Error)
	require.Zero(t, codeCount)
}
