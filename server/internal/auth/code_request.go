package auth

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"time"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
)

const codeDeletionTimeout = 2 * time.Second

var (
	codesPerEmailLimit = ratelimit.Rule{MaxCount: 5, Window: 30 * time.Minute}
	// High enough for a whole congregation to sign up on one Wi-Fi network.
	codesPerIPLimit = ratelimit.Rule{MaxCount: 100, Window: 5 * time.Minute}
)

// RequestCode emails a new code, which replaces the previous one. It never reads the users table,
// so neither its result nor its duration reveals whether the address has an account.
func (s *Service) RequestCode(ctx context.Context, emailInput, clientIP string) error {
	email, err := normalizeEmail(emailInput)
	if err != nil {
		return err
	}
	code := fmt.Sprintf("%06d", lo.Must(rand.Int(rand.Reader, big.NewInt(1_000_000))))
	// A million codes can be enumerated at any bcrypt cost, so the hash key protects them instead.
	codeHash, err := bcrypt.GenerateFromPassword(s.HashKey.Hash(code), bcrypt.MinCost)
	if err != nil {
		return fmt.Errorf("hash sign-in code: %w", err)
	}
	storedCode := model.SignInCode{
		EmailHash: s.HashKey.Hash(email),
		IPHash:    s.HashKey.Hash(clientIP),
		CodeHash:  codeHash,
		CreatedAt: s.Now(),
	}
	if err := s.insertCode(ctx, &storedCode); err != nil {
		return err
	}
	if sendErr := s.Mailer.SendSignInCode(ctx, email, code); sendErr != nil {
		return problem.NewUnavailable(errors.Join(sendErr, s.deleteUnsentCode(ctx, &storedCode)), "the sign-in code could not be sent")
	}
	return nil
}

// deleteUnsentCode keeps a mail outage from using up the address's limit or invalidating its previous
// code. It has its own deadline, because a slow SMTP server can use up the request's.
func (s *Service) deleteUnsentCode(ctx context.Context, code *model.SignInCode) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), codeDeletionTimeout)
	defer cancel()
	return s.DB.WithContext(ctx).Where("wrong_guess_count = 0").Delete(code).Error
}

func (s *Service) insertCode(ctx context.Context, code *model.SignInCode) error {
	return database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		if err := s.enforceCodeLimit(tx, "email_hash", code.EmailHash, codesPerEmailLimit); err != nil {
			return err
		}
		if err := s.enforceCodeLimit(tx, "ip_hash", code.IPHash, codesPerIPLimit); err != nil {
			return err
		}
		return tx.Create(code).Error
	})
}

func (s *Service) enforceCodeLimit(tx *gorm.DB, column string, hash []byte, limit ratelimit.Rule) error {
	if err := lockCodes(tx, hash); err != nil {
		return err
	}
	windowStart := s.Now().Add(-limit.Window)
	var creationTimes []time.Time
	err := tx.Model(&model.SignInCode{}).
		Where(column+" = ? AND created_at > ?", hash, windowStart).
		Order("created_at").
		Pluck("created_at", &creationTimes).Error
	if err != nil {
		return fmt.Errorf("count sign-in codes by %s: %w", column, err)
	}
	if int64(len(creationTimes)) >= limit.MaxCount {
		retryAfter := creationTimes[0].Sub(windowStart)
		return problem.NewRateLimited(retryAfter, "at most %d codes can be requested per %s", limit.MaxCount, limit.Window)
	}
	return nil
}

// lockCodes serializes work on the codes of one address or IP address, so that parallel requests
// cannot exceed a limit.
func lockCodes(tx *gorm.DB, hash []byte) error {
	return database.AcquireLock(tx, fmt.Sprintf("sign_in_codes:%x", hash))
}
