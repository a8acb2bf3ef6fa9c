#pragma once

#include <algorithm>
#include <cmath>
#include <cstdint>
#include <span>
#include <string>

#include "OutputFile.h"

namespace takeapart {

/** Writes round(255 * sqrt(peak amplitude)) for each 10 ms, with no header. */
class PeaksWriter {
 public:
  PeaksWriter(const std::string &path, int sampleRate, int channelCount)
      : file_(path), sampleRate_(sampleRate), channelCount_(channelCount) {}

  void write(std::span<const int16_t> samples) {
    for (size_t start = 0; start < samples.size(); start += channelCount_) {
      for (const int sample : samples.subspan(start, channelCount_)) {
        maximum_ = std::max(maximum_, std::abs(sample));
      }
      frameCount_++;
      if (frameCount_ * kPeaksPerSecond >= (peakCount_ + 1) * sampleRate_) {
        writePeak();
      }
    }
  }

  void finish() {
    if (frameCount_ * kPeaksPerSecond > peakCount_ * sampleRate_) {
      writePeak();
    }
    file_.close();
  }

 private:
  static constexpr int kPeaksPerSecond = 100;

  void writePeak() {
    const auto peak = static_cast<uint8_t>(std::lround(255 * std::sqrt(maximum_ / 32768.0)));
    file_.append(&peak, 1);
    peakCount_++;
    maximum_ = 0;
  }

  OutputFile file_;
  int sampleRate_;
  int channelCount_;
  int maximum_ = 0;
  int64_t frameCount_ = 0;
  int64_t peakCount_ = 0;
};

}  // namespace takeapart
