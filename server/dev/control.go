package main

import (
	"context"
	"fmt"
	"net"

	"github.com/gofiber/fiber/v2"

	"threefold/server/api"
	"threefold/server/dev/demo"
	"threefold/server/dev/standin"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
)

// controlServer lets the preview and the browser tests read the stand-ins and sign in without a code.
type controlServer struct {
	address string
	mailer  *standin.FakeMailer
	model   standin.FakeModel
}

type modelSettings struct {
	IsFailing bool `json:"isFailing"`
}

func (s *controlServer) serve(ctx context.Context, application *app.App) error {
	if host, _, _ := net.SplitHostPort(s.address); !config.IsLoopback(host) {
		return fmt.Errorf("CONTROL_ADDRESS=%s must be a loopback address, because it signs anyone in", s.address)
	}
	listener, err := net.Listen("tcp", s.address)
	if err != nil {
		return fmt.Errorf("listen on CONTROL_ADDRESS: %w", err)
	}
	context.AfterFunc(ctx, func() { listener.Close() })

	server := fiber.New(fiber.Config{DisableStartupMessage: true})
	server.Get("/dev/logins", func(c *fiber.Ctx) error { return c.JSON(demo.ListLogins()) })
	server.Get("/dev/codes", func(c *fiber.Ctx) error { return c.JSON(s.mailer.ListCodes()) })
	server.Get("/dev/model", func(c *fiber.Ctx) error { return c.JSON(modelSettings{IsFailing: s.model.IsFailing.Load()}) })
	server.Put("/dev/model", func(c *fiber.Ctx) error {
		var settings modelSettings
		if err := c.BodyParser(&settings); err != nil {
			return err
		}
		s.model.IsFailing.Store(settings.IsFailing)
		return c.JSON(settings)
	})
	server.Post("/dev/tokens", func(c *fiber.Ctx) error {
		var request api.CodeRequest
		if err := c.BodyParser(&request); err != nil {
			return err
		}
		tokens, err := application.Services.Auth.CreateSignIn(c.UserContext(), request.Email)
		if err != nil {
			return err
		}
		return c.JSON(tokens)
	})
	return server.Listener(listener)
}
