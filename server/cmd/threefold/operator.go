package main

import "github.com/spf13/cobra"

func newOperatorCommands() []*cobra.Command {
	return []*cobra.Command{newKeysCommand(), newAnnounceCommand(), newReportsCommand(), newUsersCommand()}
}

func newCommandGroup(name, description string, subcommands ...*cobra.Command) *cobra.Command {
	group := &cobra.Command{
		Use:   name,
		Short: description,
		// Without Args and RunE, cobra answers a misspelled subcommand with exit status 0.
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error { return command.Help() },
	}
	group.AddCommand(subcommands...)
	return group
}

// printOnSuccess prints message unless err is set, and returns err.
func printOnSuccess(command *cobra.Command, err error, message string) error {
	if err == nil {
		command.Println(message)
	}
	return err
}
