#pragma once

#include <algorithm>
#include <cmath>
#include <optional>
#include <span>
#include <stdexcept>
#include <string>
#include <vector>

#include "Downmix.h"
#include "PeaksWriter.h"
#include "Resampler.h"
#include "SampleDecoder.h"
#include "WavWriter.h"

namespace takeapart {

struct PcmFormat {
  std::string encoding;
  int sampleRate;
  int channelCount;
};

struct ConversionTarget {
  /** If empty, no audio is written. */
  std::string outputPath;
  /** If empty, no peaks are written. */
  std::string peaksPath;
  /** If 0, the source's rate is kept. */
  int sampleRate;
  uint64_t maxSegmentBytes;
};

/**
 * Turns a stream of interleaved PCM into a track's WAV segments and peaks. It is
 * the part of `decodeToWav` that iOS and Android share.
 */
class PcmConverter {
 public:
  PcmConverter(const PcmFormat &source, const ConversionTarget &target)
      : decoder_(getSampleDecoder(source.encoding)) {
    if (source.sampleRate < 1 || source.channelCount < 1) {
      throw std::invalid_argument("sampleRate and channelCount must be positive");
    }
    const int rate = target.sampleRate ? target.sampleRate : source.sampleRate;
    downmixMatrix_ = getDownmixMatrix(source.channelCount);
    resamplers_.assign(downmixMatrix_.size(), Resampler(source.sampleRate, rate));
    if (!target.outputPath.empty()) {
      wavWriter_.emplace(target.outputPath, rate, getChannelCount(), target.maxSegmentBytes);
    }
    if (!target.peaksPath.empty()) {
      peaksWriter_.emplace(target.peaksPath, rate, getChannelCount());
    }
  }

  /** `bytes` must hold whole frames. */
  void write(std::span<const uint8_t> bytes) {
    std::vector<float> samples(bytes.size() / decoder_.sampleBytes);
    for (size_t i = 0; i < samples.size(); i++) {
      samples[i] = decoder_.decode(&bytes[i * decoder_.sampleBytes]);
    }
    convertBlock(samples, false);
  }

  /** Closes the files and returns the number of frames written. */
  int64_t finish() {
    convertBlock({}, true);
    if (wavWriter_) {
      wavWriter_->finish();
    }
    if (peaksWriter_) {
      peaksWriter_->finish();
    }
    return frameCount_;
  }

  int getChannelCount() const {
    return static_cast<int>(downmixMatrix_.size());
  }

 private:
  static std::vector<float> mixChannels(
      const std::vector<float> &samples, const std::vector<float> &gains) {
    std::vector<float> mix(samples.size() / gains.size());
    for (size_t channel = 0; channel < gains.size(); channel++) {
      for (size_t frame = 0; frame < mix.size(); frame++) {
        mix[frame] += gains[channel] * samples[frame * gains.size() + channel];
      }
    }
    return mix;
  }

  static int16_t quantizeSample(float sample) {
    return static_cast<int16_t>(std::lrint(std::clamp(sample * 32768, -32768.0f, 32767.0f)));
  }

  void convertBlock(const std::vector<float> &samples, bool isLast) {
    const size_t channelCount = downmixMatrix_.size();
    std::vector<int16_t> output;
    for (size_t channel = 0; channel < channelCount; channel++) {
      const auto resampled =
          resamplers_[channel].process(mixChannels(samples, downmixMatrix_[channel]), isLast);
      output.resize(resampled.size() * channelCount);
      for (size_t frame = 0; frame < resampled.size(); frame++) {
        output[frame * channelCount + channel] = quantizeSample(resampled[frame]);
      }
    }
    frameCount_ += output.size() / channelCount;
    if (wavWriter_) {
      wavWriter_->write(output);
    }
    if (peaksWriter_) {
      peaksWriter_->write(output);
    }
  }

  SampleDecoder decoder_;
  std::vector<std::vector<float>> downmixMatrix_;
  std::vector<Resampler> resamplers_;
  std::optional<WavWriter> wavWriter_;
  std::optional<PeaksWriter> peaksWriter_;
  int64_t frameCount_ = 0;
};

}  // namespace takeapart
