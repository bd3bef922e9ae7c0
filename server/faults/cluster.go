package main

import (
	"context"
	"errors"
	"fmt"
	"log"
	"net/http"
	"net/http/httptest"
	"net/url"
	"os"
	"slices"
	"strings"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/samber/lo"

	"threefold/server/dev/localenv"
	"threefold/server/dev/serverprocess"
	"threefold/server/dev/standin"
	"threefold/server/internal/apitest/tcpproxy"
)

const (
	// outputDirectory holds the binary and the logs of the latest run.
	outputDirectory = ".data/faults"
	processCount    = 2
	bucketName      = "media"
)

// cluster is the server processes and their dependencies, each of which they reach through a proxy.
type cluster struct {
	processes []*process
	// directVariables reach PostgreSQL and Redis without a proxy.
	directVariables map[string]string
	redisProxy      *tcpproxy.Proxy
	// serviceProxies lead to the media store, the SMTP server and the model.
	serviceProxies []*tcpproxy.Proxy
	mediaStore     *s3mem.Backend
	smtpServer     *standin.SMTPServer
	cleanups       []func()
}

func (c *cluster) start(ctx context.Context) error {
	c.directVariables = localenv.ReadStorageVariables()
	addresses, err := localenv.FindLocalAddresses(c.directVariables)
	if err != nil {
		return err
	}
	if err := errors.Join(c.createStorage(ctx), os.RemoveAll(outputDirectory)); err != nil {
		return err
	}
	serviceVariables, err := c.startServices()
	if err != nil {
		return err
	}
	c.redisProxy = c.startProxy(addresses.Redis)
	redisURL := lo.Must(url.Parse(c.directVariables["REDIS_URL"]))
	redisURL.Host = c.redisProxy.Address()
	variables := lo.Assign(c.directVariables, serviceVariables, map[string]string{"REDIS_URL": redisURL.String()})

	log.Print("building the server")
	binaryPath, err := serverprocess.BuildBinary(ctx, outputDirectory)
	if err != nil {
		return err
	}
	for index := range processCount {
		started, err := startProcess(ctx, fmt.Sprint("server", index), binaryPath, variables, c.startProxy(addresses.Database))
		if err != nil {
			return err
		}
		c.processes = append(c.processes, started)
		c.cleanups = append(c.cleanups, started.kill)
	}
	return nil
}

// createStorage creates a database and a Redis prefix for this run alone.
func (c *cluster) createStorage(ctx context.Context) error {
	removeStorage, err := localenv.IsolateStorage(c.directVariables)
	if err != nil {
		return err
	}
	if err := localenv.CreateDatabase(ctx, c.directVariables["DATABASE_URL"]); err != nil {
		return err
	}
	c.cleanups = append(c.cleanups, func() {
		if err := removeStorage(); err != nil {
			log.Printf("storage was not removed: %v", err)
		}
	})
	// The server starts without Redis, so an unreachable one would otherwise go unnoticed.
	return c.deleteRedisKeys(ctx)
}

// startServices returns the variables that lead a server to the stand-ins.
func (c *cluster) startServices() (variables map[string]string, err error) {
	if c.smtpServer, err = standin.StartSMTPServer(); err != nil {
		return nil, err
	}
	c.mediaStore = s3mem.New()
	mediaServer := httptest.NewServer(gofakes3.New(c.mediaStore).Server())
	modelServer := httptest.NewServer(http.HandlerFunc(standin.ServeChatCompletion))
	c.cleanups = append(c.cleanups, c.smtpServer.Close, mediaServer.Close, modelServer.Close)

	mediaProxy := c.startProxy(mediaServer.Listener.Addr().String())
	smtpProxy := c.startProxy(strings.TrimPrefix(c.smtpServer.URL, "smtp://"))
	modelProxy := c.startProxy(modelServer.Listener.Addr().String())
	c.serviceProxies = []*tcpproxy.Proxy{mediaProxy, smtpProxy, modelProxy}
	return map[string]string{
		"MEDIA_DIRECTORY":      "",
		"S3_ENDPOINT":          "http://" + mediaProxy.Address(),
		"S3_BUCKET":            bucketName,
		"S3_ACCESS_KEY_ID":     "stand-in",
		"S3_SECRET_ACCESS_KEY": "stand-in",
		"SMTP_URL":             "smtp://" + smtpProxy.Address(),
		"AI_BASE_URL":          "http://" + modelProxy.Address(),
		"AI_MODEL":             "stand-in",
	}, c.mediaStore.CreateBucket(bucketName)
}

// startProxy panics if loopback has no free port, as httptest.NewServer does.
func (c *cluster) startProxy(targetAddress string) *tcpproxy.Proxy {
	proxy := lo.Must(tcpproxy.Start(targetAddress))
	c.cleanups = append(c.cleanups, proxy.Close)
	return proxy
}

// deleteRedisKeys deletes only the keys of this run's prefix.
func (c *cluster) deleteRedisKeys(ctx context.Context) error {
	if err := localenv.DeleteRedisKeys(ctx, c.directVariables["REDIS_URL"], c.directVariables["REDIS_PREFIX"]); err != nil {
		return fmt.Errorf("delete keys at REDIS_URL: %w", err)
	}
	return nil
}

func (c *cluster) close() {
	for _, cleanup := range slices.Backward(c.cleanups) {
		cleanup()
	}
}
