package main

import (
	"context"
	"fmt"
	"net/http"

	"github.com/samber/lo"

	"threefold/server/api"
)

const (
	writerCount   = 8
	listenerCount = 4
	idleCount     = 100
)

// suite holds what the scenarios share.
type suite struct {
	cluster  cluster
	workload *workload
	report   report
	// idleDevices are outside the workload. A scenario spreads its own requests over them.
	idleDevices []*device
	// photo is visible to every device.
	photo           api.Media
	probeEntryCount int
}

func (s *suite) setUp(ctx context.Context) error {
	if err := s.cluster.start(ctx); err != nil {
		return err
	}
	devices, err := lo.MapErr(lo.Range(writerCount+listenerCount+idleCount), func(index, _ int) (*device, error) {
		return s.createUser(ctx, index)
	})
	if err != nil {
		return err
	}
	members := devices[:writerCount+listenerCount]
	s.idleDevices = devices[len(members):]

	community, err := createCommunity(ctx, members)
	if err != nil {
		return err
	}
	post, err := postPhoto(ctx, members[writerCount], 0)
	if err != nil {
		return err
	}
	s.photo = post.Media[0]
	s.workload = newWorkload(members[:writerCount], members[writerCount:], community.ChatGroupID, post.ID)
	return nil
}

func (s *suite) createUser(ctx context.Context, index int) (*device, error) {
	created := &device{handle: fmt.Sprint("user", index), ipAddress: fmt.Sprint("192.0.2.", index), processes: s.cluster.processes}
	email := created.handle + "@example.com"
	if _, err := created.sendWithRetries(ctx, buildCodeRequest(email)); err != nil {
		return nil, err
	}
	verification := api.VerifyRequest{Email: email, Code: s.cluster.smtpServer.GetCode(email)}
	tokens, err := fetchJSON[api.Tokens](ctx, created, buildJSONRequest(http.MethodPost, "/auth/verify", verification))
	if err != nil {
		return nil, err
	}
	created.accessToken = tokens.AccessToken
	profile := api.CreateProfileRequest{Handle: created.handle, DisplayName: created.handle, TermsAccepted: true}
	_, err = created.sendWithRetries(ctx, buildJSONRequest(http.MethodPost, "/me/profile", profile))
	return created, err
}

func buildCodeRequest(email string) request {
	return buildJSONRequest(http.MethodPost, "/auth/code", api.CodeRequest{Email: email})
}

func createCommunity(ctx context.Context, members []*device) (api.Community, error) {
	settings := api.CreateCommunityRequest{Name: "Morning Walkers", JoinMode: api.JoinModeOpen}
	community, err := fetchJSON[api.Community](ctx, members[0], buildJSONRequest(http.MethodPost, "/communities", settings))
	if err != nil {
		return api.Community{}, err
	}
	join := request{method: http.MethodPut, path: fmt.Sprintf("/communities/%s/membership", community.ID)}
	for _, member := range members[1:] {
		if _, err := member.sendWithRetries(ctx, join); err != nil {
			return api.Community{}, err
		}
	}
	return community, nil
}
