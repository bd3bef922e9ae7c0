package storage

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
)

// Disk is a Store in a local directory.
type Disk struct {
	root *os.Root
}

// NewDisk opens directory, creating it if absent.
func NewDisk(directory string) (*Disk, error) {
	if err := os.MkdirAll(directory, 0o700); err != nil {
		return nil, fmt.Errorf("create media directory: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open media directory: %w", err)
	}
	return &Disk{root: root}, nil
}

// Put writes a temporary file and renames it, so that a reader never sees a partial object.
func (d *Disk) Put(_ context.Context, key string, content io.Reader, byteCount int64) error {
	temporaryKey := key + "." + rand.Text()
	if err := d.writeFile(temporaryKey, content, byteCount); err != nil {
		return fmt.Errorf("write object key=%s: %w", key, errors.Join(err, d.root.RemoveAll(temporaryKey)))
	}
	if err := d.root.Rename(temporaryKey, key); err != nil {
		return fmt.Errorf("rename object key=%s: %w", key, err)
	}
	return d.syncDirectory(path.Dir(key))
}

// ReadAt implements Store.
func (d *Disk) ReadAt(_ context.Context, key string, buffer []byte, offset int64) error {
	file, err := d.root.Open(key)
	if errors.Is(err, fs.ErrNotExist) {
		err = ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("open object key=%s: %w", key, err)
	}
	_, err = file.ReadAt(buffer, offset)
	if err := errors.Join(err, file.Close()); err != nil {
		return fmt.Errorf("read object key=%s offset=%d: %w", key, offset, err)
	}
	return nil
}

// DeleteDirectory implements Store.
func (d *Disk) DeleteDirectory(_ context.Context, directory string) error {
	return d.root.RemoveAll(directory)
}

func (d *Disk) writeFile(name string, content io.Reader, byteCount int64) error {
	if err := d.root.MkdirAll(path.Dir(name), 0o700); err != nil {
		return err
	}
	file, err := d.root.OpenFile(name, os.O_WRONLY|os.O_CREATE|os.O_EXCL, 0o600)
	if err != nil {
		return err
	}
	_, err = io.CopyN(file, content, byteCount)
	return errors.Join(err, file.Sync(), file.Close())
}

// syncDirectory makes a rename survive a power failure.
func (d *Disk) syncDirectory(name string) error {
	directory, err := d.root.Open(name)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}
