package security_test

import (
	"context"
	"crypto/x509"
	"encoding/pem"
	"fmt"
	"net/http"
	"net/http/httptest"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/redis/go-redis/v9"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/internal/apitest"
	"threefold/server/internal/apitest/socketclient"
	"threefold/server/internal/app"
	"threefold/server/internal/config"
	"threefold/server/internal/redisclient"
)

func TestTheDatabaseHoldsNoMarker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()

	rowsByTable := server.DumpTables()

	require.Contains(t, rowsByTable["communities"], sample.Community.Name, "the dump must show plaintext")
	for tableName, rows := range rowsByTable {
		require.NotContains(t, rows, apitest.Marker, "table=%s", tableName)
	}
}

func TestTheMediaStoreHoldsNeitherTheMarkerNorPixels(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	sample := server.CreateSample()
	photo := sample.Owner.Get(sample.Photo.URL).Body

	contentsByKey := server.ReadStoredFiles()

	require.NotEmpty(t, contentsByKey)
	for key, content := range contentsByKey {
		require.NotContains(t, string(content), apitest.Marker, "key=%s", key)
		require.NotContains(t, string(content), string(photo[len(photo)-16:]), "key=%s", key)
	}
}

func TestTheLogHoldsNeitherTheMarkerNorAToken(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateSample().Owner
	owner.Post("/ai/suggest", values{"note": strings.Repeat(apitest.Marker, 100)}).RequireStatus(http.StatusBadRequest)
	owner.Get("/entries/" + apitest.Marker).RequireStatus(http.StatusBadRequest)
	owner.Get("/" + apitest.Marker).RequireStatus(http.StatusNotFound)

	require.Contains(t, server.Log.String(), "/ai/suggest")
	require.NotContains(t, server.Log.String(), apitest.Marker)
	require.NotContains(t, server.Log.String(), owner.Tokens.AccessToken)
}

// commandRecorder also sees what a dump of Redis would miss: events and finished jobs.
type commandRecorder struct{ apitest.LogBuffer }

func (r *commandRecorder) DialHook(next redis.DialHook) redis.DialHook { return next }

func (r *commandRecorder) ProcessHook(next redis.ProcessHook) redis.ProcessHook {
	return func(ctx context.Context, command redis.Cmder) error {
		fmt.Fprintf(r, "%s\n", command.Args())
		return next(ctx, command)
	}
}

func (r *commandRecorder) ProcessPipelineHook(next redis.ProcessPipelineHook) redis.ProcessPipelineHook {
	return func(ctx context.Context, commands []redis.Cmder) error {
		for _, command := range commands {
			fmt.Fprintf(r, "%s\n", command.Args())
		}
		return next(ctx, commands)
	}
}

func TestRedisNeverReceivesTheMarker(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	recorder := &commandRecorder{}
	redisclient.Unwrap(server.Redis).AddHook(recorder)

	server.CreateSample()

	server.Stop()
	require.Contains(t, recorder.String(), "publish")
	require.NotContains(t, recorder.String(), apitest.Marker)
}

func writePEMFile(t *testing.T, blockType string, content []byte) string {
	path := filepath.Join(t.TempDir(), "file.pem")
	require.NoError(t, os.WriteFile(path, pem.EncodeToMemory(&pem.Block{Type: blockType, Bytes: content}), 0o600))
	return path
}

// startTLSServer borrows httptest's certificate for 127.0.0.1.
func startTLSServer(t *testing.T) *apitest.Server {
	certificateSource := httptest.NewTLSServer(nil)
	defer certificateSource.Close()
	certificate := certificateSource.TLS.Certificates[0]
	server := apitest.NewServer(t, func(settings *config.Config, _ *app.Dependencies) {
		settings.TLSCertFile = writePEMFile(t, "CERTIFICATE", certificate.Certificate[0])
		settings.TLSKeyFile = writePEMFile(t, "PRIVATE KEY", lo.Must(x509.MarshalPKCS8PrivateKey(certificate.PrivateKey)))
	})
	server.URL = strings.Replace(server.URL, "http:", "https:", 1)
	server.HTTPClient = certificateSource.Client()
	return server
}

func TestRESTAndSocketsWorkOverTLS(t *testing.T) {
	t.Parallel()
	server := startTLSServer(t)
	maya := server.CreateUser("maya")

	message := maya.OpenSocket().SendText(maya.OpenConversation(server.CreateUser("sam")), "Hello")

	require.Equal(t, "Hello", *message.Text)
}

func TestATLSServerServesNoCleartext(t *testing.T) {
	t.Parallel()
	server := startTLSServer(t)
	accessToken := server.CreateUser("maya").Tokens.AccessToken

	response, restError := server.HTTPClient.Get(strings.Replace(server.URL, "https:", "http:", 1) + "/healthz")
	if restError == nil {
		defer response.Body.Close()
	}
	_, socketError := socketclient.Connect(t.Context(), socketclient.Options{Origin: "ws://" + server.SocketAddress, AccessToken: accessToken})

	require.Error(t, restError)
	require.Error(t, socketError)
}
