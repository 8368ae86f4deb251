// Usage: replay-audio-trace <sample rate> <trace file> <frames file> <output
// file>
//
// Renders a trace of graph commands to interleaved stereo float32, and prints
// statistics as JSON. A line is `<name> <target id> <values...>`; `render -
// <n>` pulls n blocks, `release <id>` drops a handle, and `measureHeap -`
// notes how many bytes are allocated.

#include <audioapi/core/utils/Constants.h>

#include <ctime>
#include <filesystem>
#include <fstream>
#include <iostream>
#include <malloc.h>
#include <sstream>

#include "graph-player.h"

namespace {

std::vector<float> readFrames(const char *path) {
  std::vector<float> frames(std::filesystem::file_size(path) / sizeof(float));
  std::ifstream(path, std::ios::binary)
      .read(reinterpret_cast<char *>(frames.data()),
            frames.size() * sizeof(float));
  return frames;
}

Command parseCommand(const std::string &line) {
  std::istringstream words(line);
  Command command;
  words >> command.name >> command.targetId;
  for (std::string value; words >> value;)
    command.values.push_back(value);
  return command;
}

double getThreadCpuSeconds() {
  timespec time{};
  clock_gettime(CLOCK_THREAD_CPUTIME_ID, &time);
  return time.tv_sec + time.tv_nsec / 1e9;
}

void writeBlock(const audioapi::DSPAudioBuffer &block, std::ofstream &output) {
  float frames[audioapi::RENDER_QUANTUM_SIZE][2];
  for (int channelIndex = 0; channelIndex < 2; channelIndex++) {
    const auto channel = block.getChannel(channelIndex)->span();
    for (size_t index = 0; index < channel.size(); index++) {
      frames[index][channelIndex] = channel[index];
    }
  }
  output.write(reinterpret_cast<const char *>(frames), sizeof(frames));
}

/** Leaves out the cached samples, which have a limit of their own. */
size_t measureHeapBytes(GraphPlayer &player) {
  player.destroyUnusedNodes();
  player.eraseExpiredNodes();
  const auto heap = mallinfo2();
  return heap.uordblks + heap.hblkhd - player.getBufferByteCount();
}

} // namespace

int main(int argumentCount, char **arguments) {
  if (argumentCount != 5) {
    std::cerr << "expected 4 arguments, received " << argumentCount - 1 << "\n";
    return 2;
  }
  GraphPlayer player(std::stof(arguments[1]), readFrames(arguments[3]));
  std::ifstream trace(arguments[2]);
  std::ofstream output(arguments[4], std::ios::binary);
  double renderCpuSeconds = 0;
  std::string heapByteCounts;

  for (std::string line; std::getline(trace, line);) {
    const Command command = parseCommand(line);
    if (command.name == "release") {
      player.releaseHandle(command.targetId);
    } else if (command.name == "measureHeap") {
      heapByteCounts += heapByteCounts.empty() ? "" : ",";
      heapByteCounts += std::to_string(measureHeapBytes(player));
    } else if (command.name == "render") {
      for (int blockCount = std::stoi(command.values.at(0)); blockCount > 0;
           blockCount--) {
        const double startSeconds = getThreadCpuSeconds();
        const auto &block = player.renderBlock();
        renderCpuSeconds += getThreadCpuSeconds() - startSeconds;
        writeBlock(block, output);
      }
    } else {
      player.applyCommand(command);
    }
  }

  player.destroyUnusedNodes();
  std::cout << "{\"renderCpuSeconds\":" << renderCpuSeconds
            << ",\"liveNodeCount\":" << player.countLiveNodes()
            << ",\"droppedCommandCount\":" << player.getDroppedCommandCount()
            << ",\"heapByteCounts\":[" << heapByteCounts << "]}\n";
}
