#pragma once

#include <algorithm>
#include <bit>
#include <cstdint>
#include <optional>
#include <span>
#include <string>

#include "OutputFile.h"

namespace takeapart {

struct WavHeader {
  char riffId[4] = {'R', 'I', 'F', 'F'};
  uint32_t riffBytes = 0;
  char waveId[4] = {'W', 'A', 'V', 'E'};
  char formatId[4] = {'f', 'm', 't', ' '};
  uint32_t formatBytes = 16;
  uint16_t formatTag = 1;
  uint16_t channelCount = 0;
  uint32_t sampleRate = 0;
  uint32_t bytesPerSecond = 0;
  uint16_t bytesPerFrame = 0;
  uint16_t bitDepth = 16;
  char dataId[4] = {'d', 'a', 't', 'a'};
  uint32_t dataBytes = 0;
};

static_assert(sizeof(WavHeader) == 44);
static_assert(std::endian::native == std::endian::little);

inline std::string getSegmentPath(const std::string &path, int index) {
  return index == 0 ? path : path + "." + std::to_string(index);
}

/** Writes 16-bit samples to `path`, then to `path.1`, `path.2` and so on. */
class WavWriter {
 public:
  WavWriter(std::string path, int sampleRate, int channelCount, uint64_t maxSegmentBytes)
      : path_(std::move(path)) {
    header_.channelCount = static_cast<uint16_t>(channelCount);
    header_.sampleRate = sampleRate;
    header_.bytesPerFrame = header_.channelCount * sizeof(int16_t);
    header_.bytesPerSecond = sampleRate * header_.bytesPerFrame;
    maxSampleCount_ = maxSegmentBytes / header_.bytesPerFrame * channelCount;
    openSegment();
  }

  void write(std::span<const int16_t> samples) {
    while (!samples.empty()) {
      if (sampleCount_ == maxSampleCount_) {
        finish();
        openSegment();
      }
      const auto count =
          static_cast<size_t>(std::min<uint64_t>(samples.size(), maxSampleCount_ - sampleCount_));
      file_->append(samples.data(), count * sizeof(int16_t));
      sampleCount_ += count;
      samples = samples.subspan(count);
    }
  }

  /** Completes the header of the current segment and closes it. */
  void finish() {
    const uint64_t dataBytes = sampleCount_ * sizeof(int16_t);
    header_.dataBytes = limitChunkSize(dataBytes);
    header_.riffBytes = limitChunkSize(dataBytes + sizeof(header_) - 8);
    file_->overwriteStart(&header_, sizeof(header_));
    file_->close();
  }

 private:
  static uint32_t limitChunkSize(uint64_t size) {
    return static_cast<uint32_t>(std::min<uint64_t>(size, UINT32_MAX));
  }

  void openSegment() {
    file_.emplace(getSegmentPath(path_, segmentCount_++));
    file_->append(&header_, sizeof(header_));
    sampleCount_ = 0;
  }

  std::string path_;
  WavHeader header_;
  std::optional<OutputFile> file_;
  uint64_t maxSampleCount_;
  uint64_t sampleCount_ = 0;
  int segmentCount_ = 0;
};

}  // namespace takeapart
