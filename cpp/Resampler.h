#pragma once

#include <algorithm>
#include <array>
#include <cmath>
#include <numbers>
#include <numeric>
#include <vector>

namespace takeapart {

/**
 * Resamples one channel in blocks with a polyphase Kaiser-windowed sinc filter.
 * The output is not delayed: its frame 0 is the instant of input frame 0.
 */
class Resampler {
 public:
  Resampler(int sourceRate, int targetRate)
      : upFactor_(targetRate / std::gcd(sourceRate, targetRate)),
        downFactor_(sourceRate / std::gcd(sourceRate, targetRate)),
        phaseCount_(std::min(upFactor_, kMaxPhaseCount)) {
    const double scale = std::min(1.0, 1.0 * targetRate / sourceRate);
    tapCount_ = kLaneCount * std::lround(kTapCount / scale / kLaneCount);
    createFilters(kCutoff * scale);
    history_.resize(tapCount_ / 2 - 1);
  }

  /** Set `isLast` on the final call to receive the remaining output. */
  std::vector<float> process(const std::vector<float> &input, bool isLast) {
    if (upFactor_ == downFactor_) {
      return input;
    }
    history_.insert(history_.end(), input.begin(), input.end());
    if (isLast) {
      history_.resize(history_.size() + tapCount_ / 2);
    }
    std::vector<float> output;
    size_t position = 0;
    while (position + tapCount_ <= history_.size()) {
      const size_t filterIndex = phase_ * phaseCount_ / upFactor_;
      output.push_back(convolve(&history_[position], &filters_[filterIndex * tapCount_]));
      phase_ += downFactor_;
      position += phase_ / upFactor_;
      phase_ %= upFactor_;
    }
    history_.erase(history_.begin(), history_.begin() + position);
    return output;
  }

 private:
  // At 44.1 kHz these three pass 20 kHz and reject about 90 dB from 22.05 kHz.
  static constexpr double kTapCount = 128;
  static constexpr double kCutoff = 0.955;  // Of the lower Nyquist frequency
  static constexpr double kKaiserBeta = 9;
  // Every pair of standard rates needs fewer phases, and so is exact.
  static constexpr size_t kMaxPhaseCount = 2048;
  // Independent partial sums let the compiler use SIMD instructions.
  static constexpr size_t kLaneCount = 8;

  static double computeBesselI0(double x) {
    double sum = 0;
    double term = 1;
    for (int k = 1; term > 1e-12; k++) {
      sum += term;
      term *= x * x / (4.0 * k * k);
    }
    return sum;
  }

  void createFilters(double cutoff) {
    const double radius = tapCount_ / 2.0;
    const double gain = cutoff / computeBesselI0(kKaiserBeta);
    for (size_t phase = 0; phase < phaseCount_; phase++) {
      const double centre = radius - 1 + 1.0 * phase / phaseCount_;
      for (size_t tap = 0; tap < tapCount_; tap++) {
        const double offset = tap - centre;
        const double angle = std::numbers::pi * cutoff * offset;
        const double sinc = angle == 0 ? 1 : std::sin(angle) / angle;
        const double window =
            computeBesselI0(kKaiserBeta * std::sqrt(1 - std::pow(offset / radius, 2)));
        filters_.push_back(static_cast<float>(gain * sinc * window));
      }
    }
  }

  float convolve(const float *samples, const float *filter) const {
    std::array<float, kLaneCount> sums{};
    for (size_t tap = 0; tap < tapCount_; tap += kLaneCount) {
      for (size_t lane = 0; lane < kLaneCount; lane++) {
        sums[lane] += samples[tap + lane] * filter[tap + lane];
      }
    }
    return std::accumulate(sums.begin(), sums.end(), 0.0f);
  }

  size_t upFactor_;
  size_t downFactor_;
  size_t phaseCount_;
  size_t tapCount_;
  size_t phase_ = 0;
  std::vector<float> filters_;
  std::vector<float> history_;
};

}  // namespace takeapart
