package main

import "context"

func (s *suite) cutAndEmptyRedis(ctx context.Context) error {
	s.cluster.redisProxy.Disable()
	defer s.cluster.redisProxy.Enable()
	s.checkJournal(ctx, func() { sleep(ctx, outageDuration) })
	return s.cluster.deleteRedisKeys(ctx)
}

func (s *suite) stallRedis(ctx context.Context) error {
	s.cluster.redisProxy.Stall()
	defer s.cluster.redisProxy.Enable()
	s.checkJournal(ctx, func() { sleep(ctx, outageDuration) })
	return nil
}
