// Package security has only tests: those that hold for every operation, table and transport.
package security
