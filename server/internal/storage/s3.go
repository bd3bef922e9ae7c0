package storage

import (
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	signer "github.com/aws/aws-sdk-go-v2/aws/signer/v4"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// s3Timeout applies to reads and deletions, whose callers are streams and jobs without a short deadline.
const s3Timeout = 30 * time.Second

// S3Config locates a bucket on an S3-compatible server.
type S3Config struct {
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// S3 is a Store in an existing bucket.
type S3 struct {
	client *s3.Client
	bucket string
}

// NewS3 creates the client without contacting the server.
func NewS3(config S3Config) *S3 {
	credentials := aws.Credentials{AccessKeyID: config.AccessKeyID, SecretAccessKey: config.SecretAccessKey}
	client := s3.New(s3.Options{
		BaseEndpoint: &config.Endpoint,
		Region:       config.Region,
		UsePathStyle: true,
		Credentials: aws.CredentialsProviderFunc(func(context.Context) (aws.Credentials, error) {
			return credentials, nil
		}),
		// Many compatible servers reject optional checksums, and decryption detects corruption anyway.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3{client: client, bucket: config.Bucket}
}

// Put implements Store.
func (s *S3) Put(ctx context.Context, key string, content io.Reader, byteCount int64) error {
	input := &s3.PutObjectInput{Bucket: &s.bucket, Key: &key, Body: content, ContentLength: &byteCount}
	// Signing the payload would require reading the stream twice.
	unsignedPayload := s3.WithAPIOptions(signer.SwapComputePayloadSHA256ForUnsignedPayloadMiddleware)
	if _, err := s.client.PutObject(ctx, input, unsignedPayload); err != nil {
		return fmt.Errorf("put object key=%s: %w", key, err)
	}
	return nil
}

// ReadAt implements Store.
func (s *S3) ReadAt(ctx context.Context, key string, buffer []byte, offset int64) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()

	byteRange := fmt.Sprintf("bytes=%d-%d", offset, offset+int64(len(buffer))-1)
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: &s.bucket, Key: &key, Range: &byteRange})
	if errors.As(err, new(*types.NoSuchKey)) {
		err = ErrNotFound
	}
	if err != nil {
		return fmt.Errorf("get object key=%s: %w", key, err)
	}
	_, err = io.ReadFull(output.Body, buffer)
	if err := errors.Join(err, output.Body.Close()); err != nil {
		return fmt.Errorf("read object key=%s offset=%d: %w", key, offset, err)
	}
	return nil
}

// DeleteDirectory deletes one object per request, because compatible servers disagree on the
// checksum that a batch deletion requires.
func (s *S3) DeleteDirectory(ctx context.Context, directory string) error {
	ctx, cancel := context.WithTimeout(ctx, s3Timeout)
	defer cancel()

	input := &s3.ListObjectsV2Input{Bucket: &s.bucket, Prefix: aws.String(directory + "/")}
	for paginator := s3.NewListObjectsV2Paginator(s.client, input); paginator.HasMorePages(); {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return fmt.Errorf("list objects directory=%s: %w", directory, err)
		}
		for _, object := range page.Contents {
			_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: &s.bucket, Key: object.Key})
			if err != nil {
				return fmt.Errorf("delete object key=%s: %w", *object.Key, err)
			}
		}
	}
	return nil
}
