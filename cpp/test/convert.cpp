// A command line around PcmConverter, for converter.test.mjs. It reads raw
// samples from standard input and prints the number of frames written.
#include <iostream>

#include "../PcmConverter.h"

using namespace takeapart;

int main(int, char **arguments) try {
  const PcmFormat source = {arguments[1], std::stoi(arguments[2]), std::stoi(arguments[3])};
  const ConversionTarget target = {
      arguments[4], arguments[5], std::stoi(arguments[6]), std::stoull(arguments[7])};
  const size_t blockFrames = std::stoul(arguments[8]);

  PcmConverter converter(source, target);
  const size_t sampleBytes = getSampleDecoder(source.encoding).sampleBytes;
  std::vector<uint8_t> block(blockFrames * source.channelCount * sampleBytes);
  while (const size_t byteCount = std::fread(block.data(), 1, block.size(), stdin)) {
    converter.write({block.data(), byteCount});
  }
  std::cout << converter.finish();
} catch (const std::exception &error) {
  std::cerr << error.what();
  return 1;
}
