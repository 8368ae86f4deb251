#include "graph-player.h"

#include <audioapi/core/destinations/AudioDestinationNode.h>
#include <audioapi/core/effects/BiquadFilterNode.h>
#include <audioapi/core/effects/GainNode.h>
#include <audioapi/core/effects/StereoPannerNode.h>
#include <audioapi/core/effects/WaveShaperNode.h>
#include <audioapi/core/sources/AudioBufferSourceNode.h>
#include <audioapi/events/IAudioEventHandlerRegistry.h>
#include <audioapi/types/NodeOptions.h>

#include <algorithm>
#include <chrono>
#include <stdexcept>
#include <thread>

using namespace audioapi;

namespace {

class SilentEventRegistry : public IAudioEventHandlerRegistry {
  uint64_t
  registerHandler(AudioEvent,
                  const std::shared_ptr<facebook::jsi::Function> &) override {
    return 0;
  }
  void unregisterHandler(AudioEvent, uint64_t) override {}
  bool dispatchEvent(AudioEvent, uint64_t,
                     AudioEventPayload &&) noexcept override {
    return true;
  }
  bool dispatchEventFromAudioThread(AudioEvent, uint64_t,
                                    AudioEventPayload &&) noexcept override {
    return true;
  }
};

class RunningContext : public BaseAudioContext {
public:
  explicit RunningContext(float sampleRate)
      : BaseAudioContext(sampleRate, std::make_shared<SilentEventRegistry>(),
                         RuntimeRegistry{}) {}

private:
  bool isDriverRunning() const override { return true; }
};

double getNumber(const Command &command, size_t index) {
  return std::stod(command.values.at(index));
}

bool isParameterId(const std::string &id) {
  return id.find('.') != std::string::npos;
}

} // namespace

GraphPlayer::GraphPlayer(float sampleRate, std::vector<float> frames)
    : context_(std::make_shared<RunningContext>(sampleRate)),
      output_(
          std::make_shared<DSPAudioBuffer>(RENDER_QUANTUM_SIZE, 2, sampleRate)),
      frames_(std::move(frames)) {
  context_->initialize();
  nodes_["0"] = context_->getDestination();
}

void GraphPlayer::applyCommand(const Command &command) {
  if (command.name.starts_with("create")) {
    applyCreation(command);
  } else if (command.name == "connect" ||
             command.name.starts_with("disconnect")) {
    applyConnection(command);
  } else if (command.name == "setCurve") {
    applyCurve(command);
  } else if (isParameterId(command.targetId)) {
    applyAutomation(command);
  } else {
    applySourceCommand(command);
  }
}

void GraphPlayer::applyCreation(const Command &command) {
  const auto &[name, id, values] = command;
  if (name == "createBuffer") {
    const size_t length = getNumber(command, 1);
    buffers_[id] =
        std::make_shared<AudioBuffer>(length, 1, context_->getSampleRate());
    const size_t offset = getNumber(command, 0);
    std::copy_n(&frames_.at(offset), length,
                buffers_[id]->getChannel(0)->span().begin());
  } else if (name == "createSource") {
    AudioBufferSourceOptions options{BaseAudioBufferSourceOptions{}};
    const auto node = context_->createBufferSource(options);
    addNode(id, node, {node->getDetuneParam(), node->getPlaybackRateParam()});
  } else if (name == "createFilter") {
    const auto node = context_->createBiquadFilter(BiquadFilterOptions{});
    addNode(id, node,
            {node->getFrequencyParam(), node->getDetuneParam(),
             node->getQParam(), node->getGainParam()});
  } else if (name == "createGain") {
    GainOptions options;
    options.gain = getNumber(command, 0);
    options.channelCount = getNumber(command, 1);
    if (values.at(2) == "explicit")
      options.channelCountMode = ChannelCountMode::EXPLICIT;
    const auto node = context_->createGain(options);
    addNode(id, node, {node->getGainParam()});
  } else if (name == "createPanner") {
    StereoPannerOptions options;
    options.pan = getNumber(command, 0);
    const auto node = context_->createStereoPanner(options);
    addNode(id, node, {node->getPanParam()});
  } else if (name == "createWaveShaper") {
    addNode(id, context_->createWaveShaper(WaveShaperOptions{}), {});
  } else {
    throw std::invalid_argument("unknown creation command " + name);
  }
}

void GraphPlayer::applyConnection(const Command &command) {
  const Node &node = nodes_.at(command.targetId);
  if (command.name == "disconnectAll")
    return node->disconnect();

  const std::string &destinationId = command.values.at(0);
  const auto updateConnection = [&](const auto &destination) {
    command.name == "connect" ? node->connect(destination)
                              : node->disconnect(destination);
  };
  isParameterId(destinationId) ? updateConnection(getParameter(destinationId))
                               : updateConnection(nodes_.at(destinationId));
}

void GraphPlayer::applyAutomation(const Command &command) {
  const Parameter parameter = getParameter(command.targetId);
  const size_t timeIndex = command.name == "cancelAndHold" ? 0 : 1;
  const double time =
      std::max(getNumber(command, timeIndex), context_->getCurrentTime());
  const float value = getNumber(command, 0);

  if (command.name == "setValue") {
    enqueueChange([=] { parameter->setValueAtTime(value, time); });
  } else if (command.name == "linearRamp") {
    enqueueChange([=] { parameter->linearRampToValueAtTime(value, time); });
  } else if (command.name == "setTarget") {
    const double timeConstant = getNumber(command, 2);
    enqueueChange([=] { parameter->setTargetAtTime(value, time, timeConstant); });
  } else if (command.name == "cancelAndHold") {
    enqueueChange([=] { parameter->cancelAndHoldAtTime(time); });
  } else {
    throw std::invalid_argument("unknown automation command " + command.name);
  }
}

void GraphPlayer::applySourceCommand(const Command &command) {
  const auto source = std::static_pointer_cast<AudioBufferSourceNode>(
      nodes_.at(command.targetId));
  const double value = getNumber(command, 0);

  if (command.name == "setBuffer") {
    const auto buffer =
        std::make_shared<AudioBuffer>(*buffers_.at(command.values.at(0)));
    const auto block = std::make_shared<DSPAudioBuffer>(
        RENDER_QUANTUM_SIZE, 1, context_->getSampleRate());
    enqueueChange([=] { source->setBuffer(buffer, block); });
  } else if (command.name == "setLoop") {
    enqueueChange([=] { source->setLoop(value != 0); });
  } else if (command.name == "setLoopStart") {
    enqueueChange([=] { source->setLoopStart(value); });
  } else if (command.name == "setLoopEnd") {
    enqueueChange([=] { source->setLoopEnd(value); });
  } else if (command.name == "start") {
    const double offset = getNumber(command, 1);
    enqueueChange([=] { source->start(value, offset, -1); });
  } else if (command.name == "stop") {
    enqueueChange([=] { source->stop(value); });
  } else {
    throw std::invalid_argument("unknown source command " + command.name);
  }
}

void GraphPlayer::applyCurve(const Command &command) {
  const auto waveShaper =
      std::static_pointer_cast<WaveShaperNode>(nodes_.at(command.targetId));
  const size_t offset = getNumber(command, 0);
  const size_t length = getNumber(command, 1);
  const auto curve = std::make_shared<AudioArray>(&frames_.at(offset), length);
  enqueueChange([=] { waveShaper->setCurve(curve); });
}

void GraphPlayer::addNode(const std::string &id, const Node &node,
                          const std::vector<Parameter> &parameters) {
  nodes_[id] = node;
  createdNodes_.push_back(node);
  // The constructor of the JavaScript `AudioParam` assigns its own value, which
  // takes two commands.
  const double time = context_->getCurrentTime();
  for (const Parameter &parameter : parameters) {
    const float value = parameter->getValue();
    enqueueChange([=] { parameter->setValue(value); });
    enqueueChange([=] { parameter->setValueAtTime(value, time); });
  }
}

GraphPlayer::Parameter
GraphPlayer::getParameter(const std::string &parameterId) const {
  AudioNode *node =
      nodes_.at(parameterId.substr(0, parameterId.find('.'))).get();
  if (auto *gain = dynamic_cast<GainNode *>(node))
    return gain->getGainParam();
  if (auto *filter = dynamic_cast<BiquadFilterNode *>(node)) {
    if (parameterId.ends_with(".frequency"))
      return filter->getFrequencyParam();
    return parameterId.ends_with(".Q") ? filter->getQParam()
                                       : filter->getDetuneParam();
  }
  return dynamic_cast<AudioBufferSourceNode &>(*node).getDetuneParam();
}

void GraphPlayer::enqueueChange(std::function<void()> change) {
  const bool isQueued = context_->scheduleAudioEvent(
      [change = std::move(change)](BaseAudioContext &) { change(); });
  if (!isQueued)
    droppedCommandCount_++;
}

void GraphPlayer::releaseHandle(const std::string &id) {
  nodes_.erase(id);
  buffers_.erase(id);
}

const DSPAudioBuffer &GraphPlayer::renderBlock() {
  context_->getDestination()->renderAudio(output_, RENDER_QUANTUM_SIZE);
  return *output_;
}

// The core destroys nodes in order on its own thread, so once the sentinel has
// expired, so has every node that was queued before it.
void GraphPlayer::flushDestructionQueue() {
  const std::weak_ptr<GainNode> sentinel = context_->createGain(GainOptions{});
  while (!sentinel.expired()) {
    renderBlock();
    std::this_thread::sleep_for(std::chrono::milliseconds(5));
  }
}

// A node holds the nodes that it outputs to, so a chain takes several flushes.
void GraphPlayer::destroyUnusedNodes() {
  size_t previousNodeCount;
  do {
    previousNodeCount = countLiveNodes();
    flushDestructionQueue();
  } while (countLiveNodes() < previousNodeCount);
}

void GraphPlayer::eraseExpiredNodes() {
  std::erase_if(createdNodes_, [](const auto &node) { return node.expired(); });
  createdNodes_.shrink_to_fit();
}

size_t GraphPlayer::getBufferByteCount() const {
  size_t byteCount = 0;
  for (const auto &[id, buffer] : buffers_)
    byteCount += buffer->getSize() * sizeof(float);
  return byteCount;
}

size_t GraphPlayer::countLiveNodes() const {
  return std::ranges::count_if(
      createdNodes_, [](const auto &node) { return !node.expired(); });
}
