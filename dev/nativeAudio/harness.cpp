// Drives one context of react-native-audio-api's C++ core from standard input.
//
// A command is a name, a node ID and its arguments, separated by spaces. An array
// of samples is its length, one space and raw 32-bit floats. Each handler does what
// the library's JSI host object of the same name does on a phone.

#include <audioapi/core/BaseAudioContext.h>
#include <audioapi/core/analysis/AnalyserNode.h>
#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/BiquadFilterNode.h>
#include <audioapi/core/effects/ConvolverNode.h>
#include <audioapi/core/effects/DelayNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/effects/IIRFilterNode.h>
#include <audioapi/core/effects/WaveShaperNode.h>
#include <audioapi/core/sources/AudioBufferQueueSourceNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/core/sources/ConstantSourceNode.h>
#include <audioapi/types/NodeOptions.h>

#include <functional>
#include <iostream>
#include <map>

namespace harness {

using namespace audioapi;
using Samples = std::vector<float>;

/** Collects the listener IDs of the events that the audio thread raises. */
struct EventCollector : IAudioEventHandlerRegistry {
  Samples listenerIds;

  uint64_t registerHandler(AudioEvent, const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }
  void unregisterHandler(AudioEvent, uint64_t) override {}
  bool dispatchEvent(AudioEvent, uint64_t, AudioEventPayload &&) noexcept override {
    return false;
  }
  bool dispatchEventFromAudioThread(AudioEvent, uint64_t id, AudioEventPayload &&) noexcept override {
    listenerIds.push_back(id);
    return true;
  }
};

/** A context without a driver: the `render` command pulls its blocks. */
struct ManualContext : BaseAudioContext {
  using BaseAudioContext::BaseAudioContext;
  bool isDriverRunning() const override {
    return false;
  }
};

auto events = std::make_shared<EventCollector>();
std::shared_ptr<BaseAudioContext> context;
std::map<int, std::shared_ptr<AudioNode>> nodes;
std::map<int, std::shared_ptr<AudioParam>> params; // The gain or delayTime of a node.
std::map<int, std::shared_ptr<AnalyserNode>> analysers;
std::map<int, int> queueChannelCounts;

template <typename Node>
std::shared_ptr<Node> getNode(int id) {
  return std::dynamic_pointer_cast<Node>(nodes.at(id));
}

double readNumber() {
  double value;
  std::cin >> value;
  return value;
}

Samples readSamples() {
  Samples samples(readNumber());
  std::cin.get();
  std::cin.read(reinterpret_cast<char *>(samples.data()), samples.size() * sizeof(float));
  return samples;
}

std::shared_ptr<AudioBuffer> readBuffer() {
  const int channelCount = readNumber();
  const size_t frameCount = readNumber();
  auto buffer = std::make_shared<AudioBuffer>(frameCount, channelCount, context->getSampleRate());
  for (int index = 0; index < channelCount; index++) {
    std::ranges::copy(readSamples(), buffer->getChannel(index)->begin());
  }
  return buffer;
}

template <typename Options>
Options readChannelOptions() {
  Options options;
  options.channelCount = readNumber();
  options.channelCountMode = static_cast<ChannelCountMode>(readNumber());
  options.channelInterpretation = static_cast<ChannelInterpretation>(readNumber());
  return options;
}

/** Writes the reply's total length, then each array after its length, as floats. */
void writeReply(const std::vector<Samples> &arrays) {
  Samples reply;
  for (const auto &array : arrays) {
    reply.push_back(array.size());
    reply.insert(reply.end(), array.begin(), array.end());
  }
  const uint32_t byteCount = reply.size() * sizeof(float);
  std::cout.write(reinterpret_cast<const char *>(&byteCount), sizeof byteCount);
  std::cout.write(reinterpret_cast<const char *>(reply.data()), byteCount).flush();
}

void createContext(int id) {
  context = std::make_shared<ManualContext>(readNumber(), events, RuntimeRegistry{});
  context->initialize();
  nodes[id] = context->getDestination();
}

void createGain(int id) {
  auto options = readChannelOptions<GainOptions>();
  options.gain = readNumber();
  nodes[id] = context->createGain(options);
  params[id] = getNode<GainNode>(id)->getGainParam();
}

void createDelay(int id) {
  auto options = readChannelOptions<DelayOptions>();
  options.delayTime = readNumber();
  options.maxDelayTime = readNumber();
  nodes[id] = context->createDelay(options);
  params[id] = getNode<DelayNode>(id)->getDelayTimeParam();
}

void createBiquadFilter(int id) {
  auto options = readChannelOptions<BiquadFilterOptions>();
  options.type = static_cast<BiquadFilterType>(readNumber());
  options.frequency = readNumber();
  options.Q = readNumber();
  options.gain = readNumber();
  nodes[id] = context->createBiquadFilter(options);
}

void createIIRFilter(int id) {
  const auto feedforward = readSamples();
  const auto feedback = readSamples();
  nodes[id] = context->createIIRFilter({feedforward, feedback});
}

void createConstantSource(int id) {
  ConstantSourceOptions options;
  options.offset = readNumber();
  nodes[id] = context->createConstantSource(options);
}

void createBufferSource(int id) {
  nodes[id] = context->createBufferSource(AudioBufferSourceOptions(BaseAudioBufferSourceOptions()));
}

void createBufferQueueSource(int id) {
  BaseAudioBufferSourceOptions options;
  options.pitchCorrection = readNumber();
  options.playbackRate = readNumber();
  options.detune = readNumber();
  nodes[id] = context->createBufferQueueSource(options);
}

std::shared_ptr<DSPAudioBuffer> createBlocks(int blockCount, int channelCount) {
  return std::make_shared<DSPAudioBuffer>(
      blockCount * RENDER_QUANTUM_SIZE, channelCount, context->getSampleRate());
}

void setCurve(int id) {
  const auto curve = readSamples();
  getNode<WaveShaperNode>(id)->setCurve(std::make_shared<AudioArray>(curve.data(), curve.size()));
}

/** Supports a stereo impulse response with `normalize` off. */
void setImpulseResponse(int id) {
  const auto buffer = readBuffer();
  std::vector<std::unique_ptr<Convolver>> convolvers;
  for (int index = 0; index < 2; index++) {
    convolvers.push_back(std::make_unique<Convolver>());
    convolvers.back()->init(
        RENDER_QUANTUM_SIZE, AudioArray(*buffer->getChannel(index)), buffer->getSize());
  }
  getNode<ConvolverNode>(id)->setBuffer(
      buffer,
      std::move(convolvers),
      std::make_shared<ThreadPool>(4),
      createBlocks(2, 2),
      createBlocks(1, 2),
      1.0f);
}

void setSourceBuffer(int id) {
  const auto buffer = readBuffer();
  getNode<AudioBufferSourceNode>(id)->setBuffer(
      buffer, createBlocks(1, buffer->getNumberOfChannels()));
}

void enqueueBuffer(int id) {
  const auto queue = getNode<AudioBufferQueueSourceNode>(id);
  const bool hasPitchCorrection = readNumber();
  const auto buffer = readBuffer();
  const float sampleRate = context->getSampleRate();
  const auto [entry, isFirst] = queueChannelCounts.try_emplace(id, buffer->getNumberOfChannels());
  const int channelCount = entry->second;

  std::shared_ptr<AudioBuffer> tail;
  if (isFirst && hasPitchCorrection) {
    using Stretcher = WsolaTimeStretcher;
    queue->initStretch(
        channelCount, sampleRate, createBlocks(Stretcher::MAX_PLAYBACK_RATE, channelCount));
    const float tailMs = Stretcher::INPUT_LATENCY_MS + Stretcher::OUTPUT_LATENCY_MS;
    tail = std::make_shared<AudioBuffer>(tailMs * sampleRate / 1000, channelCount, sampleRate);
  }
  auto copy = std::make_shared<AudioBuffer>(buffer->getSize(), channelCount, sampleRate);
  copy->sum(*buffer);
  queue->setChannelCount(channelCount);
  queue->enqueueBuffer(copy, 0, tail);
}

void start(int id) {
  const double time = readNumber();
  const double offset = readNumber();
  if (auto queue = getNode<AudioBufferQueueSourceNode>(id)) {
    queue->start(time, offset);
  } else if (auto source = getNode<AudioBufferSourceNode>(id)) {
    source->start(time, offset, -1);
  } else {
    getNode<AudioScheduledSourceNode>(id)->start(time);
  }
}

void setValueAtTime(int id) {
  const float value = readNumber();
  params.at(id)->setValueAtTime(value, readNumber());
}

void linearRampToValueAtTime(int id) {
  const float value = readNumber();
  params.at(id)->linearRampToValueAtTime(value, readNumber());
}

void setTargetAtTime(int id) {
  const float value = readNumber();
  const double time = readNumber();
  params.at(id)->setTargetAtTime(value, time, readNumber());
}

/** Renders whole blocks, until the requested frame count or the first event. */
void render(int) {
  const size_t frameCount = readNumber();
  const auto block = createBlocks(1, 2);
  std::vector<Samples> reply(2);
  while (reply[0].size() < frameCount && events->listenerIds.empty()) {
    context->getDestination()->renderAudio(block, RENDER_QUANTUM_SIZE);
    for (int index = 0; index < 2; index++) {
      std::ranges::copy(block->getChannel(index)->span(), std::back_inserter(reply[index]));
    }
  }
  reply.push_back(std::exchange(events->listenerIds, {}));

  const float enabledNodeCount =
      std::ranges::count_if(nodes, [](const auto &entry) { return entry.second->isEnabled(); });
  reply.push_back({enabledNodeCount});
  for (const auto &[id, analyser] : analysers) {
    auto &history = reply.emplace_back(analyser->getFFTSize());
    analyser->getFloatTimeDomainData(history.data(), history.size());
  }
  writeReply(reply);
}

const std::map<std::string, std::function<void(int)>> HANDLERS = {
    {"createContext", createContext},
    {"createGain", createGain},
    {"createDelay", createDelay},
    {"createBiquadFilter", createBiquadFilter},
    {"createIIRFilter", createIIRFilter},
    {"createConstantSource", createConstantSource},
    {"createBufferSource", createBufferSource},
    {"createBufferQueueSource", createBufferQueueSource},
    {"createWaveShaper", [](int id) { nodes[id] = context->createWaveShaper({}); }},
    {"createConvolver", [](int id) { nodes[id] = context->createConvolver({}); }},
    {"createAnalyser", [](int id) { nodes[id] = analysers[id] = context->createAnalyser({}); }},
    {"connect", [](int id) { nodes.at(id)->connect(nodes.at(readNumber())); }},
    {"connectParam", [](int id) { nodes.at(id)->connect(params.at(readNumber())); }},
    {"disconnect", [](int id) { nodes.at(id)->disconnect(nodes.at(readNumber())); }},
    {"setCurve", setCurve},
    {"setFftSize", [](int id) { analysers.at(id)->setFFTSize(readNumber()); }},
    {"setImpulseResponse", setImpulseResponse},
    {"setSourceBuffer", setSourceBuffer},
    {"enqueueBuffer", enqueueBuffer},
    {"start", start},
    {"stop", [](int id) { getNode<AudioScheduledSourceNode>(id)->stop(readNumber()); }},
    {"setOnEnded",
     [](int id) { getNode<AudioScheduledSourceNode>(id)->assignOnEndedCallbackId(readNumber()); }},
    {"setValue", [](int id) { params.at(id)->setValue(readNumber()); }},
    {"setValueAtTime", setValueAtTime},
    {"linearRampToValueAtTime", linearRampToValueAtTime},
    {"setTargetAtTime", setTargetAtTime},
    {"cancelScheduledValues", [](int id) { params.at(id)->cancelScheduledValues(readNumber()); }},
    {"render", render},
    {"ignore", [](int) {}},
};

} // namespace harness

int main() {
  std::ios::sync_with_stdio(false);
  std::string name;
  int id;
  while (std::cin >> name >> id) {
    harness::HANDLERS.at(name)(id);
  }
  // Skips the static destructors, whose order the core does not tolerate.
  std::_Exit(0);
}
