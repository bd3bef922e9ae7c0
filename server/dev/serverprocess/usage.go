package serverprocess

import (
	"fmt"
	"os"
	"regexp"
	"strconv"
	"time"
)

// The functions of this file read Linux's /proc.

const clockTick = 10 * time.Millisecond

var (
	residentPattern     = regexp.MustCompile(`VmRSS:\s*(\d+) kB`)
	peakResidentPattern = regexp.MustCompile(`VmHWM:\s*(\d+) kB`)
	// utime and stime are the 12th and 13th fields after the command name.
	cpuTimePattern = regexp.MustCompile(`\)(?: \S+){11} (\d+) (\d+)`)
)

// ReadResidentBytes returns the server's resident set size.
func (p *Process) ReadResidentBytes() (int64, error) {
	kibibytes, err := sumProcessFields(p.ID, "status", residentPattern)
	return kibibytes << 10, err
}

// ReadPeakResidentBytes returns the largest resident set size since the server started.
func (p *Process) ReadPeakResidentBytes() (int64, error) {
	kibibytes, err := sumProcessFields(p.ID, "status", peakResidentPattern)
	return kibibytes << 10, err
}

// ReadCPUTime returns the user and system time that any process has used.
func ReadCPUTime(processID int) (time.Duration, error) {
	tickCount, err := sumProcessFields(processID, "stat", cpuTimePattern)
	return time.Duration(tickCount) * clockTick, err
}

// sumProcessFields adds the integers that pattern captures in one of a process's files.
func sumProcessFields(processID int, fileName string, pattern *regexp.Regexp) (int64, error) {
	path := fmt.Sprintf("/proc/%d/%s", processID, fileName)
	content, err := os.ReadFile(path)
	if err != nil {
		return 0, err
	}
	match := pattern.FindStringSubmatch(string(content))
	if match == nil {
		return 0, fmt.Errorf("%s does not match %s", path, pattern)
	}
	var sum int64
	for _, field := range match[1:] {
		value, err := strconv.ParseInt(field, 10, 64)
		if err != nil {
			return 0, err
		}
		sum += value
	}
	return sum, nil
}
