package storage

import (
	"context"
	"fmt"
	"io"

	"filippo.io/age"

	"threefold/server/internal/problem"
)

// The layout of an age file with one X25519 recipient.
const (
	ageHeaderBytes = 184
	ageBlockBytes  = 64 << 10
	ageTagBytes    = 16
)

// readAheadBytes turns age's 64 KiB reads into fewer store requests.
const readAheadBytes = 1 << 20

// EncryptedStore reads and writes objects in the age format, under one secret key.
type EncryptedStore struct {
	store    Store
	identity *age.X25519Identity
}

// GenerateSecretKey returns a new key for NewEncryptedStore.
func GenerateSecretKey() ([]byte, error) {
	identity, err := age.GenerateX25519Identity()
	if err != nil {
		return nil, fmt.Errorf("generate secret key: %w", err)
	}
	return []byte(identity.String()), nil
}

// NewEncryptedStore wraps store with a key from GenerateSecretKey.
func NewEncryptedStore(store Store, secretKey []byte) (*EncryptedStore, error) {
	identity, err := age.ParseX25519Identity(string(secretKey))
	if err != nil {
		return nil, fmt.Errorf("parse secret key: %w", err)
	}
	return &EncryptedStore{store: store, identity: identity}, nil
}

// Put encrypts byteCount bytes of plaintext while streaming them to the store.
func (e *EncryptedStore) Put(ctx context.Context, key string, plaintext io.Reader, byteCount int64) error {
	ciphertext, err := age.EncryptReader(plaintext, e.identity.Recipient())
	if err != nil {
		return fmt.Errorf("encrypt object key=%s: %w", key, err)
	}
	return markUnavailable(e.store.Put(ctx, key, ciphertext, computeCiphertextBytes(byteCount)))
}

// Open returns the plaintext of an object that was stored with the same byteCount. The reader
// fetches on demand under ctx, needs no closing and is not safe for concurrent use.
func (e *EncryptedStore) Open(ctx context.Context, key string, byteCount int64) (*io.SectionReader, error) {
	ciphertext := &readAheadReader{
		size: computeCiphertextBytes(byteCount),
		fetch: func(buffer []byte, offset int64) error {
			return markUnavailable(e.store.ReadAt(ctx, key, buffer, offset))
		},
	}
	plaintext, size, err := age.DecryptReaderAt(ciphertext, ciphertext.size, e.identity)
	if err != nil {
		return nil, fmt.Errorf("decrypt object key=%s: %w", key, err)
	}
	return io.NewSectionReader(plaintext, 0, size), nil
}

// markUnavailable makes a store's failure a 503, which clients retry.
func markUnavailable(err error) error {
	if err == nil {
		return nil
	}
	return problem.NewUnavailable(err, "the media store is unavailable")
}

func computeCiphertextBytes(plaintextBytes int64) int64 {
	blockCount := max(1, (plaintextBytes+ageBlockBytes-1)/ageBlockBytes)
	return ageHeaderBytes + plaintextBytes + ageTagBytes*blockCount
}

// readAheadReader serves reads from the range that it fetched last.
type readAheadReader struct {
	size         int64
	fetch        func(buffer []byte, offset int64) error
	buffer       []byte
	bufferOffset int64
}

func (r *readAheadReader) ReadAt(destination []byte, offset int64) (int, error) {
	for readCount := 0; readCount < len(destination); {
		position := offset + int64(readCount)
		if position >= r.size {
			return readCount, io.EOF
		}
		if position < r.bufferOffset || position >= r.bufferOffset+int64(len(r.buffer)) {
			if err := r.fillBuffer(position); err != nil {
				return readCount, err
			}
		}
		readCount += copy(destination[readCount:], r.buffer[position-r.bufferOffset:])
	}
	return len(destination), nil
}

func (r *readAheadReader) fillBuffer(offset int64) error {
	if r.buffer == nil {
		r.buffer = make([]byte, min(readAheadBytes, r.size))
	}
	r.buffer, r.bufferOffset = r.buffer[:min(readAheadBytes, r.size-offset)], offset
	if err := r.fetch(r.buffer, offset); err != nil {
		r.buffer = nil
		return err
	}
	return nil
}
