package auth

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/samber/lo"
	"golang.org/x/crypto/bcrypt"
	"gorm.io/gorm"

	"threefold/server/api"
	"threefold/server/internal/database"
	"threefold/server/internal/model"
	"threefold/server/internal/problem"
	"threefold/server/internal/ratelimit"
)

const (
	codeLifetime       = 10 * time.Minute
	maxAttemptsPerCode = 5
)

var wrongGuessLimit = ratelimit.Rule{MaxCount: 20, Window: 24 * time.Hour}

// VerifyCode consumes the address's current code and signs a new device in.
func (s *Service) VerifyCode(ctx context.Context, request api.VerifyRequest) (api.Tokens, error) {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return api.Tokens{}, err
	}
	if err := s.consumeCode(ctx, email, request.Code); err != nil {
		return api.Tokens{}, err
	}
	return s.CreateSignIn(ctx, email)
}

func (s *Service) consumeCode(ctx context.Context, email, codeInput string) error {
	code, err := normalizeCode(codeInput)
	if err != nil {
		return err
	}
	// A wrong guess is reported after the transaction, because its count must be committed.
	var isCorrect bool
	err = database.RunTransaction(ctx, s.DB, func(tx *gorm.DB) error {
		storedCode, err := s.lockCurrentCode(tx, s.HashKey.Hash(email))
		if err != nil {
			return err
		}
		isCorrect = bcrypt.CompareHashAndPassword(storedCode.CodeHash, s.HashKey.Hash(code)) == nil
		if isCorrect {
			return tx.Model(&storedCode).Update("consumed_at", s.Now()).Error
		}
		return tx.Model(&storedCode).Update("wrong_guess_count", gorm.Expr("wrong_guess_count + 1")).Error
	})
	if err != nil {
		return err
	}
	if !isCorrect {
		return problem.New(http.StatusBadRequest, api.ProblemCodeCodeIncorrect, "code is incorrect").WithField("code")
	}
	return nil
}

// lockCurrentCode returns the address's newest code if one more guess at it is allowed.
func (s *Service) lockCurrentCode(tx *gorm.DB, emailHash []byte) (model.SignInCode, error) {
	if err := lockCodes(tx, emailHash); err != nil {
		return model.SignInCode{}, err
	}
	windowStart := s.Now().Add(-wrongGuessLimit.Window)
	var codes []model.SignInCode
	if err := tx.Where("email_hash = ? AND created_at > ?", emailHash, windowStart).Order("id DESC").Find(&codes).Error; err != nil {
		return model.SignInCode{}, fmt.Errorf("list sign-in codes: %w", err)
	}
	if err := enforceWrongGuessLimit(codes, windowStart); err != nil {
		return model.SignInCode{}, err
	}
	newestCode, exists := lo.First(codes)
	if !exists || !s.isUsable(newestCode) {
		return model.SignInCode{}, problem.New(http.StatusBadRequest, api.ProblemCodeCodeExpired,
			"code is valid once, for %s and %d attempts; request a new one", codeLifetime, maxAttemptsPerCode).WithField("code")
	}
	return newestCode, nil
}

func enforceWrongGuessLimit(newestFirstCodes []model.SignInCode, windowStart time.Time) error {
	var wrongGuessCount int64
	for _, code := range newestFirstCodes {
		wrongGuessCount += int64(code.WrongGuessCount)
		if wrongGuessCount >= wrongGuessLimit.MaxCount {
			return problem.NewRateLimited(code.CreatedAt.Sub(windowStart),
				"an address allows %d wrong guesses per %s", wrongGuessLimit.MaxCount, wrongGuessLimit.Window)
		}
	}
	return nil
}

func (s *Service) isUsable(code model.SignInCode) bool {
	return code.ConsumedAt == nil &&
		code.WrongGuessCount < maxAttemptsPerCode &&
		s.Now().Before(code.CreatedAt.Add(codeLifetime))
}
