package main

import (
	"os"
	"os/exec"
	"path/filepath"
	"strings"
	"testing"

	"github.com/caarlos0/env/v11"
	"github.com/samber/lo"
	"github.com/stretchr/testify/require"

	"threefold/server/api"
	"threefold/server/dev/localenv"
	"threefold/server/internal/apitest"
	"threefold/server/internal/config"
	"threefold/server/internal/encryption"
)

// startConfiguredServer points the environment, which the commands read, at a new test server.
func startConfiguredServer(t *testing.T) *apitest.Server {
	server := apitest.NewServer(t)
	for name, value := range lo.Assign(localenv.ReadVariables(), map[string]string{
		"DATABASE_URL":    server.Config.DatabaseURL,
		"REDIS_PREFIX":    server.Config.RedisPrefix,
		"MEDIA_DIRECTORY": server.Config.MediaDirectory,
		// Required, although no operator command sends mail.
		"SMTP_URL": "smtp://mail.invalid:587",
	}) {
		t.Setenv(name, value)
	}
	return server
}

func runOperatorCommand(t *testing.T, args ...string) string {
	var output strings.Builder
	root := newRootCommand()
	root.SetOut(&output)
	root.SetArgs(args)
	require.NoError(t, root.ExecuteContext(t.Context()))
	return output.String()
}

func findOldestReportID(t *testing.T) string {
	_, rows, _ := strings.Cut(runOperatorCommand(t, "reports", "list"), "\n")
	return strings.Fields(rows)[0]
}

func TestGeneratedSecretsAreValidSettings(t *testing.T) {
	secrets := env.ToMap(strings.Fields(runOperatorCommand(t, "keys", "init")))

	_, settingsError := config.Parse(lo.Assign(localenv.ReadVariables(), secrets))
	_, keyringError := encryption.ParseKeyring(secrets["ENCRYPTION_KEYS"] + "," + runOperatorCommand(t, "keys", "generate"))

	require.ElementsMatch(t, []string{"JWT_SECRET", "ENCRYPTION_KEYS", "EMAIL_HASH_KEY"}, lo.Keys(secrets))
	require.NoError(t, settingsError)
	require.NoError(t, keyringError)
}

func TestARunningServerDeliversAnAnnouncement(t *testing.T) {
	maya := startConfiguredServer(t).CreateUser("maya")

	runOperatorCommand(t, "announce", "--title", "Search is here", "--body", "Find any entry.")

	maya.Server.WaitForJobs()
	require.Equal(t, api.NotificationTypeNews, maya.ListNotifications()[0].Type)
}

func TestSuspensionClosesASocketOnARunningServer(t *testing.T) {
	socket := startConfiguredServer(t).CreateUser("maya").OpenSocket()

	runOperatorCommand(t, "users", "suspend", "maya")

	socket.WaitUntilClosed()
}

func TestSuspensionClosesASocketEvenIfTheCommandsEventIsLost(t *testing.T) {
	server := startConfiguredServer(t)
	socket := server.CreateUser("maya").OpenSocket()
	t.Setenv("REDIS_PREFIX", server.Config.RedisPrefix+"_unsubscribed")

	runOperatorCommand(t, "users", "suspend", "maya")

	socket.WaitUntilClosed()
}

func TestARunningServerErasesAnAccountThatTheOperatorDeletes(t *testing.T) {
	maya := startConfiguredServer(t).CreateUser("maya")

	runOperatorCommand(t, "users", "delete", maya.ID.String())

	maya.Server.WaitForJobs()
	require.Empty(t, maya.Server.DumpTables()["users"])
}

func TestUserTextCannotControlTheOperatorsTerminal(t *testing.T) {
	const text = "Café\x1b[2J\u009b\a\u202e\r\nAuthor: x"
	server := startConfiguredServer(t)
	entry := server.CreateUser("maya").CreateEntry(apitest.Today, api.VisibilityPublic, text)
	server.CreateUser("sam").Report(api.ReportTargetTypeEntry, entry.ID, text)

	output := runOperatorCommand(t, "reports", "show", findOldestReportID(t))

	require.Contains(t, output, `"Café\x1b[2J\u009b\a\u202e\r\nAuthor: x"`)
	require.NotRegexp(t, `\p{C}`, strings.ReplaceAll(output, "\n", ""))
}

func TestAReportedPhotoIsSavedForTheOperator(t *testing.T) {
	sample := startConfiguredServer(t).CreateSample()
	outputDirectory := t.TempDir()

	runOperatorCommand(t, "reports", "show", findOldestReportID(t), "--output-directory", outputDirectory)

	savedPhoto, err := os.ReadFile(filepath.Join(outputDirectory, sample.Photo.ID.String()+".jpg"))
	require.NoError(t, err)
	require.Equal(t, sample.Owner.Get(sample.Photo.URL).Body, savedPhoto)
}

func TestTheProductionBinaryLinksNoDevelopmentOrTestPackage(t *testing.T) {
	output, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()

	require.NoError(t, err)
	packagePaths := strings.Fields(string(output))
	require.Contains(t, packagePaths, "threefold/server/internal/app")
	for _, packagePath := range packagePaths {
		require.NotRegexp(t, `^threefold/server/(dev|benchmark|.*test)(/|$)`, packagePath)
	}
}
